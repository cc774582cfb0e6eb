import { isDrawnSignature } from '@sitelog/core';
import type { SignOff } from '@sitelog/protocol';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Card, Divider } from '../../ui/Card';
import { IconLabel } from '../../ui/IconLabel';
import { Tag, TagRow, type TagProps } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { SignatureDrawing } from './SignatureDrawing';

export function SignatureCard({ signOff, tag }: { signOff: SignOff; tag?: TagProps }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { signerName, signature, signedAt, tzOffsetMin, receivedAt } = signOff;

  return (
    <Card>
      {tag && (
        <TagRow>
          <Tag {...tag} />
        </TagRow>
      )}
      {isDrawnSignature(signature) ? (
        <View
          accessible
          role="img"
          aria-label={t('signOff.record.signatureOf', { name: signerName })}
          style={styles.signature}
        >
          <SignatureDrawing path={signature} />
        </View>
      ) : (
        <Text color="secondaryText" isCentered style={styles.typed}>
          {t('signOff.record.typed')}
        </Text>
      )}
      <Divider />
      <View>
        <Text variant="bodyStrong">{signerName}</Text>
        <Text variant="secondary">{formatDateTime(signedAt, tzOffsetMin)}</Text>
      </View>
      <IconLabel
        icon={receivedAt ? ShieldCheck : CloudOff}
        label={
          receivedAt
            ? t('signOff.record.received', { dateTime: formatDateTime(receivedAt, tzOffsetMin) })
            : t('signOff.record.notReceived')
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  signature: { alignSelf: 'center', width: '100%', maxWidth: 260 },
  typed: { paddingVertical: SPACING.lg },
});
