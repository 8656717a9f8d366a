import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { type PropsWithChildren, useContext, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../context/ThemeContext';
import { useBackPress } from '../hooks/useBackPress';
import type { Colors } from '../theme/colors';
import { CONTENT_COLUMN, LAYOUT } from '../theme/layout';
import { AppText } from './AppText';
import { useBottomInset } from './Screen';
import { useModalAccessibility } from './SheetProvider';
import { hideCurrentToast } from './toastStore';

export type SheetProps = PropsWithChildren<{
  isOpen: boolean;
  /** Called when the user dismisses the sheet. Set `isOpen` to false in response. */
  onClose(): void;
  /** Called when the sheet has slid into view. */
  onOpened?(): void;
  title: string;
  description?: string;
}>;

/** A modal bottom sheet as tall as its content. Its children render outside the screen's tree. */
export function Sheet({
  isOpen,
  onClose,
  onOpened,
  title,
  description,
  children,
}: SheetProps) {
  const styles = useThemedStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const navigation = useContext(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      // A toast would cover the sheet's buttons.
      hideCurrentToast();
      isPresentedRef.current = true;
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  useBackPress(isOpen, onClose);
  useModalAccessibility(isOpen);

  // A pressed reminder or toast can open another screen, which the sheet would cover.
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );

  function handleDismiss() {
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={index => index >= 0 && onOpened?.()}
      onDismiss={handleDismiss}
      topInset={top + LAYOUT.gap}
      keyboardBlurBehavior="restore"
      // The library's defaults would make the whole sheet one slider for screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: bottomInset }]}
        >
          <View style={styles.texts}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {description ? (
              <AppText variant="small" color="secondaryText">
                {description}
              </AppText>
            ) : null}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      accessibilityLabel="Dismiss"
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useThemedStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.handle} />;
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    background: {
      borderTopLeftRadius: 30,
      borderTopRightRadius: 30,
      borderTopWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.screenBackground,
    },
    handle: {
      width: 36,
      height: 5,
      alignSelf: 'center',
      marginVertical: 10,
      borderRadius: 3,
      backgroundColor: colors.progressTrack,
    },
    content: { ...CONTENT_COLUMN, gap: LAYOUT.gap, paddingTop: 8 },
    texts: { gap: 8, paddingHorizontal: LAYOUT.textInset },
  });
}
