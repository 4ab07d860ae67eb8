import { isLineVisible } from '@tarelka/core/cooking/shopping/listLines';
import type { ShoppingItem } from '@tarelka/core/cooking/shopping/shoppingList';
import Checkbox from 'expo-checkbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { useAmountFormatter } from '../../../hooks/cooking/shopping/useAmountFormatter';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { toggleItem } from '../../../stores/cooking/shopping/itemActions';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';

const CHECKBOX_SIZE = 22;
/** Takes the web checkbox's own input out of the tab order; native views ignore the prop. */
const INERT_PROPS = { inert: true };

export function ItemRow({
  item,
  onEdit,
}: {
  item: ShoppingItem;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation('shopping');
  const { colors } = useTheme();
  const { language } = useFormatters();
  const formatAmounts = useAmountFormatter();
  const { isChecked, boughtAmounts } = item;
  const name = item.product.name[language];
  const amount = formatAmounts(item.amounts, item.hasUnmeasuredExtra);
  const isAlsoTyped =
    !item.isManual && item.lines.some((line) => line.isManual && isLineVisible(line));
  const details = [
    ...(boughtAmounts.length > 0
      ? [t('alreadyBought', { amount: formatAmounts(boughtAmounts) })]
      : []),
    ...(isAlsoTyped ? [t('addedByHand')] : []),
    ...item.recipeNames.map((recipeName) => recipeName[language]),
  ].join(' · ');
  return (
    <View testID="shopping-item" style={styles.row}>
      {/* The whole row is the control, so the checkbox only shows its state. */}
      <View aria-hidden {...INERT_PROPS} style={styles.checkboxFrame}>
        {/* The unchecked web checkbox is always white, so an outline stands in for it. */}
        <View style={[styles.checkbox, styles.outline, { borderColor: colors.strongBorder }]} />
        <Checkbox
          value={isChecked}
          color={colors.success}
          style={[styles.checkbox, !isChecked && styles.hidden]}
        />
      </View>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={[name, amount].filter(Boolean).join(', ')}
        onPress={() => toggleItem(item)}
        style={styles.control}
      >
        <Row gap="xs" justify="space-between" isWrapping>
          <AppText
            variant="label"
            color={isChecked ? 'tertiary' : 'text'}
            style={isChecked && styles.checkedName}
          >
            {name}
          </AppText>
          <AppText variant="smallStrong" color={isChecked ? 'tertiary' : 'secondary'} isNumeric>
            {amount}
          </AppText>
        </Row>
        {details ? (
          <AppText variant="caption" color="tertiary" numberOfLines={1}>
            {details}
          </AppText>
        ) : null}
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        color="tertiary"
        label={t('edit.label', { name })}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkboxFrame: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    borderRadius: radii.tag,
    overflow: 'hidden',
  },
  outline: { position: 'absolute', borderWidth: 2 },
  hidden: { opacity: 0 },
  control: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 56,
    paddingVertical: spacing.sm,
    paddingLeft: CHECKBOX_SIZE + 2 * spacing.md,
  },
  checkedName: { textDecorationLine: 'line-through' },
});
