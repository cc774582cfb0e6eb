export { CompanyScreen as default } from '../../../features/company/CompanyScreen';
