import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_HEADING_FONT_SCALE, RADIUS, SPACING, type Tone } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import type { IconName } from '../icons/Icon';
import { IconDisc } from '../icons/IconDisc';
import { Brand } from './Brand';
import { Card } from './Card';
import { Heading } from './Heading';

const CARD_OVERLAP = 60;

interface HeroLayoutProps {
  /** `headline` and `tagline` are shown in the hero. */
  headline: string;
  tagline: string;
  /** `icon`, `title` and `children` are shown in the card. */
  icon: IconName;
  iconTone?: Tone;
  title: string;
  children: ReactNode;
  /** Shown below the card. */
  footer?: ReactNode;
}

/** A whole screen without an app bar, for activation and sign-in. */
export function HeroLayout({
  headline,
  tagline,
  icon,
  iconTone,
  title,
  children,
  footer,
}: HeroLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useBreakpoint('wide');
  const cardPadding = useBreakpoint('regular') ? SPACING.xxl : SPACING.lg;

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}
      >
        <View style={[styles.hero, isWide ? styles.wideHero : styles.narrowHero]}>
          <Brand />
          <Text
            variant={isWide ? 'displaySmall' : 'headlineSmall'}
            maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
            style={styles.headline}
          >
            {headline}
          </Text>
          <Text variant="bodyLarge" style={[styles.tagline, !isWide && styles.narrowTagline]}>
            {tagline}
          </Text>
        </View>
        <View
          style={[
            styles.body,
            isWide ? styles.wideBody : styles.narrowBody,
            { paddingBottom: SPACING.xl + insets.bottom },
          ]}
        >
          <Card style={[styles.card, { padding: cardPadding }]}>
            <View style={styles.cardHeader}>
              <IconDisc icon={icon} tone={iconTone} size={64} />
              <Heading level={1} variant="headlineSmall" style={styles.title}>
                {title}
              </Heading>
            </View>
            {children}
          </Card>
          {footer}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.shell },
  content: { flexGrow: 1 },
  wideContent: { flexDirection: 'row' },
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    backgroundColor: colors.shell,
    borderBottomRightRadius: RADIUS.hero,
  },
  narrowHero: {
    paddingTop: SPACING.xxl,
    paddingBottom: CARD_OVERLAP + SPACING.xl,
    borderBottomLeftRadius: RADIUS.hero,
  },
  wideHero: { flex: 1, gap: SPACING.lg, borderTopRightRadius: RADIUS.hero },
  headline: { maxWidth: 560, marginTop: SPACING.sm, color: colors.onShell, textAlign: 'center' },
  tagline: { maxWidth: 480, color: colors.onShellVariant, textAlign: 'center' },
  narrowTagline: { maxWidth: 280 },
  body: { alignItems: 'center', gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  narrowBody: { marginTop: -CARD_OVERLAP },
  wideBody: { flex: 1, justifyContent: 'center', paddingTop: SPACING.xl },
  card: { width: '100%', maxWidth: 400, gap: SPACING.lg, borderRadius: RADIUS.xl },
  cardHeader: { alignItems: 'center', gap: SPACING.md },
  title: { maxWidth: '100%', color: colors.primary, textAlign: 'center' },
}));
