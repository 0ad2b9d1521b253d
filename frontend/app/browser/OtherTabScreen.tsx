import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { HeroLayout } from '../../components/layouts/HeroLayout';
import { MutedText } from '../../components/layouts/MutedText';

export function OtherTabScreen({ onTakeOver }: { onTakeOver: () => void }): ReactElement {
  const { t } = useTranslation('access');
  return (
    <HeroLayout
      headline={t('headline')}
      tagline={t('tagline')}
      icon="checkbox-multiple-blank-outline"
      title={t('otherTab.title')}
    >
      <MutedText variant="bodyLarge" style={styles.message}>
        {t('otherTab.message')}
      </MutedText>
      <Button isLarge label={t('otherTab.useHere')} onPress={onTakeOver} />
    </HeroLayout>
  );
}

const styles = StyleSheet.create({ message: { textAlign: 'center' } });
