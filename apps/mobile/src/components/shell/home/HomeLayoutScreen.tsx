import type { DiarySettings } from '@tarelka/core/diary/entries/diarySettings';
import {
  listHomeCards,
  moveCard,
  setCardVisibility,
  type HomeCardName,
} from '@tarelka/core/shell/home/homeLayout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useIsFastingOffered } from '../../../hooks/diary/progress/useIsFastingOffered';
import {
  updateDiarySettings,
  useDiarySettings,
} from '../../../stores/diary/entries/diarySettingsStore';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { ListGroup, SwitchTrack } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Touchable } from '../../ui/Touchable';

type Layout = DiarySettings['homeCards'];

function editLayout(edit: (layout: Layout) => Layout): Promise<void> {
  return updateDiarySettings(({ homeCards }) => ({ homeCards: edit(homeCards) }));
}

interface CardRowProps {
  name: HomeCardName;
  isVisible: boolean;
  neighbors: Record<'up' | 'down', HomeCardName | undefined>;
}

function CardRow({ name, isVisible, neighbors }: CardRowProps): ReactElement {
  const { t } = useTranslation('home');
  const title = t(`cards.${name}`);
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        role="switch"
        aria-checked={isVisible}
        onPress={() => editLayout((layout) => setCardVisibility(layout, name, !isVisible))}
        style={styles.toggle}
      >
        <SwitchTrack isOn={isVisible} />
        <AppText variant="label" isFlexible>
          {title}
        </AppText>
      </Touchable>
      {(['up', 'down'] as const).map((direction) => {
        const neighbor = neighbors[direction];
        return (
          <IconButton
            key={direction}
            icon={`chevron-${direction}`}
            label={t(`layout.${direction}`, { title })}
            isDisabled={!neighbor}
            onPress={() => neighbor && editLayout((layout) => moveCard(layout, name, neighbor))}
          />
        );
      })}
    </Row>
  );
}

export function HomeLayoutScreen(): ReactElement {
  const { t } = useTranslation('home');
  const isFastingOffered = useIsFastingOffered();
  return (
    <Screen title={t('layout.title')}>
      <AppText color="secondary">{t('layout.hint')}</AppText>
      <QueryView query={useDiarySettings()}>
        {({ homeCards }) => (
          <ListGroup>
            {listHomeCards(homeCards)
              .filter(({ name }) => name !== 'fasting' || isFastingOffered)
              .map((card, index, cards) => (
                <CardRow
                  key={card.name}
                  {...card}
                  neighbors={{ up: cards[index - 1]?.name, down: cards[index + 1]?.name }}
                />
              ))}
          </ListGroup>
        )}
      </QueryView>
      <Button variant="text" label={t('layout.reset')} onPress={() => editLayout(() => [])} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.xs, paddingLeft: spacing.md },
  toggle: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
