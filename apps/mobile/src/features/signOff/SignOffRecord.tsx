import type { SignOffView } from '@sitelog/core';
import type { SignOff } from '@sitelog/protocol';
import Signature from 'lucide-react-native/icons/signature';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { BottomBar, ScreenBody } from '../../ui/Screen';
import { goBack } from '../../ui/ScreenHeader';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ChangeLists } from './ChangeLists';
import { getSignOffTag } from './getSignOffTag';
import { SignatureCard } from './SignatureCard';

function EarlierSignOffs({ signOffs }: { signOffs: SignOff[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [shownSignOff, setShownSignOff] = useState<SignOff | null>(null);
  return (
    <>
      <ListGroup title={t('signOff.record.earlier')}>
        {signOffs.map((signOff) => (
          <ListRow
            key={signOff.id}
            icon={Signature}
            title={signOff.signerName}
            subtitle={formatDateTime(signOff.signedAt, signOff.tzOffsetMin)}
            isStrong
            onPress={() => setShownSignOff(signOff)}
          />
        ))}
      </ListGroup>
      {shownSignOff && (
        <Sheet title={t('signOff.record.earlierTitle')} onClose={() => setShownSignOff(null)}>
          <SignatureCard signOff={shownSignOff} />
        </Sheet>
      )}
    </>
  );
}

interface SignOffRecordProps {
  title: ReactNode;
  signOff: SignOffView;
  onSignAgain(): void;
}

export function SignOffRecord({ title, signOff, onSignAgain }: SignOffRecordProps): ReactNode {
  const { t } = useTranslation();
  const { current, earlier, changes, followUps } = signOff;
  const isChanged = changes.length > 0;
  return (
    <>
      <ScreenBody>
        {title}
        <SignatureCard signOff={current} tag={getSignOffTag(t, isChanged ? 'changed' : 'signed')} />
        {!isChanged && (
          <Text variant="secondary" isCentered>
            {t('signOff.record.unchanged')}
          </Text>
        )}
        <ChangeLists changes={changes} followUps={followUps} />
        {earlier.length > 0 && <EarlierSignOffs signOffs={earlier} />}
      </ScreenBody>
      <BottomBar isRow>
        <Button
          label={t('signOff.signAgain')}
          icon={Signature}
          variant={isChanged ? 'accent' : 'outline'}
          onPress={onSignAgain}
          style={styles.button}
        />
        {!isChanged && <Button label={t('common.done')} onPress={goBack} style={styles.button} />}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
