import { useTranslation } from 'react-i18next';

export function useIsRightToLeft(): boolean {
  return useTranslation().i18n.dir() === 'rtl';
}
