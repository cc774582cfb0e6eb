export { getCompanyProfile, updateCompanyLogo, updateCompanyName } from './companyProfile';
export { encodeLogo, type LogoSource } from './logo';
