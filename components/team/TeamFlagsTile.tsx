import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { HomeTile } from '@/components/ui/HomeTile';
import { useMe } from '@/contexts/MeContext';
import { useFlagCount } from '@/hooks/useTeam';

export function TeamFlagsTile(): ReactElement | null {
  const { isApprover } = useMe().employee;
  const count = useFlagCount();
  if (!isApprover) return null;
  return (
    <HomeTile
      icon="flag-outline"
      label="Team flags"
      badge={count}
      aria-label={`Team flags, ${count} to review`}
      onPress={() => router.navigate(count > 0 ? '/team' : '/team?view=today')}
    />
  );
}
