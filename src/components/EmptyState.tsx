import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShort } from '../hooks/useIsShort';
import { LAYOUT } from '../theme/layout';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

type EmptyStateProps = PropsWithChildren<{
  title: string;
  description: string;
  icon?: IconName;
  /** Drawn instead of an icon. */
  picture?: ReactNode;
  action?: ButtonProps;
}>;

/** Fills its parent with an empty or error state and its next step. */
export function EmptyState({
  title,
  description,
  icon,
  picture,
  action,
  children,
}: EmptyStateProps) {
  const isShort = useIsShort();
  return (
    <View style={[styles.container, isShort && styles.short]}>
      {icon && !isShort && <Icon name={icon} size={38} color="captionText" />}
      {picture}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.description}>
        {description}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: LAYOUT.gap,
    paddingHorizontal: LAYOUT.screenMargin,
    paddingVertical: 24,
  },
  short: { paddingHorizontal: 0, paddingVertical: LAYOUT.gap },
  description: { maxWidth: 300 },
  action: { minWidth: 140, marginTop: 10 },
});
