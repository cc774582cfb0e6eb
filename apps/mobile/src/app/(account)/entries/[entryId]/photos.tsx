export { PhotoViewerScreen as default } from '../../../../features/photoViewer/PhotoViewerScreen';
