import type { ReactElement } from 'react';
import { ReviewScreen } from '../components/diary/review/ReviewScreen';

export default function ReviewRoute(): ReactElement {
  return <ReviewScreen />;
}
