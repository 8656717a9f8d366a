import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen, useBottomInset } from '../../components/Screen';
import { TextLink } from '../../components/TextLink';
import { useClient } from '../../context/ClientContext';
import { useThemedStyles } from '../../context/ThemeContext';
import type { ScreenProps } from '../../navigation/types';
import type { Colors } from '../../theme/colors';
import { CONTENT_COLUMN, LAYOUT } from '../../theme/layout';
import { describeError } from '../account/errorMessages';
import { CoachingPanel, CommitmentPanel } from './OnboardingPanels';

const PANELS = [CoachingPanel, CommitmentPanel];

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const styles = useThemedStyles(createStyles);
  const bottomInset = useBottomInset();
  const { session } = useClient();
  const start = useMutation({ mutationFn: session.start });
  const pagerRef = useRef<ScrollView>(null);
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);

  return (
    <Screen>
      <ScrollView
        ref={pagerRef}
        testID="onboarding-pager"
        tabIndex={0}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={event => setPageWidth(event.nativeEvent.layout.width)}
        onScroll={event =>
          setPageIndex(
            Math.round(event.nativeEvent.contentOffset.x / pageWidth),
          )
        }
        style={styles.pager}
      >
        {PANELS.map((Panel, index) => (
          <ScrollView
            key={index}
            aria-hidden={index !== pageIndex}
            style={{ width: pageWidth }}
            contentContainerStyle={styles.page}
          >
            <Panel />
          </ScrollView>
        ))}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: bottomInset }]}>
        <View aria-hidden style={styles.dots}>
          {PANELS.map((_, index) => (
            <View
              key={index}
              style={[styles.dot, index === pageIndex && styles.currentDot]}
            />
          ))}
        </View>
        {start.isError && (
          <Banner tone="error" message={describeError(start.error)} />
        )}
        {pageIndex <= 0 ? (
          <>
            <Button
              label="Continue"
              onPress={() => pagerRef.current?.scrollTo({ x: pageWidth })}
            />
            <Button
              label="I already have an account"
              variant="plain"
              style={styles.belowButton}
              onPress={() => navigation.navigate('EmailAddress')}
            />
          </>
        ) : (
          <>
            <Button
              label="Start"
              isBusy={start.isPending}
              onPress={() => start.mutate()}
            />
            <View style={[styles.belowButton, styles.consent]}>
              <AppText
                variant="caption"
                color="captionText"
                maxFontSizeMultiplier={1.4}
                style={styles.consentText}
              >
                By starting you agree that an AI service processes what you type
                or say.
              </AppText>
              <TextLink label="Privacy" url="/privacy" />
            </View>
          </>
        )}
      </View>
    </Screen>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    pager: { flex: 1 },
    page: {
      ...CONTENT_COLUMN,
      flexGrow: 1,
      gap: 18,
      paddingHorizontal: 24,
      paddingTop: 24,
    },
    footer: { ...CONTENT_COLUMN, gap: 6 },
    dots: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: 6,
      paddingTop: 20,
      paddingBottom: 10,
    },
    dot: {
      width: 6,
      height: 6,
      borderRadius: 3,
      backgroundColor: colors.progressTrack,
    },
    currentDot: { width: 20, backgroundColor: colors.actionBackground },
    belowButton: { minHeight: LAYOUT.buttonHeight },
    consent: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: 8,
    },
    consentText: { flex: 1 },
  });
}
