import type { ReactElement } from 'react';
import { ReviewScreen } from '../components/review/ReviewScreen';

export default function ReviewRoute(): ReactElement {
  return <ReviewScreen />;
}
