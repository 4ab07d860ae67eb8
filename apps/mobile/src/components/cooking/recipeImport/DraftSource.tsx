import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';
import type { CompletedImport } from '../../../stores/cooking/recipeImport/importActions';
import { MediaImage } from '../../platform/media/MediaImage';
import { AppText } from '../../ui/AppText';
import { Card, Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { RecipeVideo } from './RecipeVideo';

/** The link, photo or video that a draft came from, and the text that was read in it. */
export function DraftSource({ result }: { result: CompletedImport }): ReactElement {
  const { t } = useTranslation('recipeImport');
  const { source, mediaId, sourceText } = result;
  const { sourceUrl } = result.recipe;
  return (
    <>
      {sourceUrl && (
        <ListGroup>
          <ListRow
            icon="globe-outline"
            title={sourceUrl.replace(/^https?:\/\/(?:www\.)?([^/?#]+).*/, '$1')}
            subtitle={t('draft.openLink')}
            onPress={() => Linking.openURL(sourceUrl)}
          />
        </ListGroup>
      )}
      {source.kind === 'pdf' && (
        <ListGroup>
          <ListRow icon="document-text-outline" title={source.name ?? t('pdf.tab')} />
        </ListGroup>
      )}
      {mediaId && source.kind === 'image' && (
        <MediaImage
          mediaId={mediaId}
          label={t('draft.photo')}
          contentFit="contain"
          style={styles.photo}
        />
      )}
      {mediaId && source.kind === 'video' && <RecipeVideo mediaId={mediaId} />}
      {sourceText !== '' && (
        <Section title={t(source.kind === 'text' ? 'text.label' : 'draft.sourceText')}>
          <Card testID="source-text">
            <AppText selectable>{sourceText}</AppText>
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 3 / 4, borderRadius: radii.panel },
});
