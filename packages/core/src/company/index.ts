export { getCompanyProfile, updateCompanyLogo, updateCompanyName } from './companyProfile';
