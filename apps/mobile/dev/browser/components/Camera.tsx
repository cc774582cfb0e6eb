import { useEffect, useRef, useState, type ReactElement } from 'react';

import { drawPicture, type PictureName } from '../../demo/pictures';
import { convertToJpeg, encodeJpeg, toSvgUri } from '../images';
import { choosePhotoFiles } from '../photoFiles';
import { SystemDialog } from './SystemDialog';

interface CameraProps {
  pictureName: PictureName;
  onClose(photoUris: string[]): void;
}

/** Shows a drawn site until the user switches to the webcam, so it works on any computer. */
export function Camera({ pictureName, onClose }: CameraProps): ReactElement {
  const [pictureUri] = useState(() => toSvgUri(drawPicture(pictureName)));
  const [webcam, setWebcam] = useState<MediaStream | null>(null);
  const [hasWebcamFailed, setHasWebcamFailed] = useState(false);
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = webcam;
    return () => webcam?.getTracks().forEach((track) => track.stop());
  }, [webcam]);

  function toggleWebcam(): void {
    if (webcam) return setWebcam(null);
    navigator.mediaDevices
      .getUserMedia({ video: { width: 1920 } })
      .then(setWebcam, () => setHasWebcamFailed(true));
  }

  async function takePhoto(): Promise<void> {
    const video = videoRef.current;
    if (video && video.videoWidth === 0) return;
    const photo = video
      ? await encodeJpeg(video, { width: video.videoWidth, height: video.videoHeight })
      : await convertToJpeg(pictureUri);
    onClose([photo.uri]);
  }

  return (
    <SystemDialog title="Camera" className="system-camera" onCancel={() => onClose([])}>
      {webcam ? <video ref={videoRef} autoPlay muted /> : <img src={pictureUri} alt="" />}
      <p role="status">{hasWebcamFailed && 'The webcam could not be opened.'}</p>
      <nav>
        <button onClick={toggleWebcam}>{webcam ? 'Use the drawing' : 'Use the webcam'}</button>
        <button onClick={() => void choosePhotoFiles(1).then(onClose)}>Choose a file</button>
      </nav>
      <footer>
        <button onClick={() => onClose([])}>Cancel</button>
        <button className="shutter" aria-label="Shutter" onClick={() => void takePhoto()} />
      </footer>
    </SystemDialog>
  );
}
