import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InviteScreen } from '../../../components/cooking/household/InviteScreen';

export default function HouseholdInviteRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <InviteScreen code={code} />;
}
