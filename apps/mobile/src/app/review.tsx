import type { ReactElement } from 'react';
import { SuggestionSection } from '../components/cooking/suggestions/SuggestionSection';
import { ReviewScreen } from '../components/diary/review/ReviewScreen';

export default function ReviewRoute(): ReactElement {
  return <ReviewScreen Suggestions={SuggestionSection} />;
}
