import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ListRowProps = Omit<TouchableProps, 'children' | 'style'> & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Short text before the chevron, such as a setting's current value. */
  value?: string;
  /** Replaces the chevron of a pressable row. Pass null for nothing. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  titleLineCount?: number;
};

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  accessory,
  isDestructive,
  titleLineCount,
  ...pressableProps
}: ListRowProps) {
  const isPressable = Boolean(pressableProps.onPress);
  const chevron = isPressable && (
    <Icon name="chevron-right" size={20} color="captionText" />
  );
  const content = (
    <>
      {icon && (
        <Icon
          name={icon}
          size={20}
          color={isDestructive ? 'errorText' : 'captionText'}
        />
      )}
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText
            weight={subtitle ? 'medium' : 'regular'}
            color={isDestructive ? 'errorText' : 'text'}
            numberOfLines={titleLineCount}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="captionText">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="caption" color="captionText">
            {value}
          </AppText>
        ) : null}
      </View>
      {accessory === undefined ? chevron : accessory}
    </>
  );
  return isPressable ? (
    <Touchable style={styles.row} {...pressableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: LAYOUT.rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: LAYOUT.gap,
    paddingVertical: 9,
  },
  // The value moves below the title when they do not fit side by side.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
