import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';

/** Show `text` beside the button too: the clipboard is unavailable without HTTPS. */
export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const { t } = useTranslation('office');
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isCopied = copiedText === text;

  async function copyText(): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      setCopiedText(text);
    } catch {
      setHasFailed(true);
    }
  }

  if (hasFailed) {
    return (
      <View style={styles.notice}>
        <Notice tone="attention" message={t('copyFailed')} />
      </View>
    );
  }
  return (
    <Button
      mode="tonal"
      icon={isCopied ? 'check' : 'content-copy'}
      label={isCopied ? t('copied') : label}
      onPress={copyText}
    />
  );
}

const styles = StyleSheet.create({ notice: { width: '100%' } });
