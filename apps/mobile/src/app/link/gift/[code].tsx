import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReceivedGiftScreen } from '../../../components/account/gifts/ReceivedGiftScreen';

export default function GiftLinkRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <ReceivedGiftScreen key={code} code={code} />;
}
