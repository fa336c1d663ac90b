import { memo, type ReactElement } from 'react';
import { RemindersSwitch } from '@/components/announcements/RemindersSwitch';
import { PhoneRow } from '@/components/profile/PhoneRow';
import { ProfileHeader } from '@/components/profile/ProfileHeader';
import { WorkPatternCard } from '@/components/schedule/WorkPatternCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/contexts/MeContext';
import { formatDate } from '@/domain/common/format';
import { yearOf } from '@/domain/requests/leave';
import { describeBalance } from '@/domain/requests/leaveTypes';
import { useToday } from '@/hooks/useNow';
import { useRefreshProfile } from '@/hooks/useProfile';
import { useSignOut } from '@/hooks/useSignOut';

export default memo(function ProfileScreen(): ReactElement {
  const { employee, manager, locations, leaveTypes, balances } = useMe();
  const year = yearOf(useToday());
  const signOut = useSignOut();
  return (
    <Screen title="Profile">
      <ScreenScroll onRefresh={useRefreshProfile()}>
        <ProfileHeader />
        <Card>
          {!!employee.email && <IconRow icon="mail-outline" label="Email" value={employee.email} />}
          {!!employee.signInName && employee.signInName !== employee.email && (
            <IconRow icon="key-outline" label="Sign-in name" value={employee.signInName} />
          )}
          <PhoneRow />
        </Card>
        <SectionTitle>Employment</SectionTitle>
        <Card>
          <IconRow icon="id-card-outline" label="Employee number" value={employee.employeeNo} />
          <IconRow icon="business-outline" label="Department" value={employee.department || 'None'} />
          <IconRow icon="briefcase-outline" label="Position" value={employee.position || 'None'} />
          <IconRow icon="person-outline" label="Manager" value={manager?.fullName ?? 'None'} />
          <IconRow icon="calendar-outline" label="Join date" value={formatDate(employee.joinDate, 'full')} />
          <IconRow
            icon="location-outline"
            label="Work locations"
            value={locations.map(({ name }) => name).join('\n') || 'None yet. Ask HR.'}
          />
        </Card>
        <WorkPatternCard />
        <SectionTitle>{`Leave balances for ${year}`}</SectionTitle>
        <Card>
          {leaveTypes.length === 0 && <Text muted>HR has not set up leave types yet.</Text>}
          {leaveTypes.map((type) => (
            <IconRow
              key={type.id}
              icon="pie-chart-outline"
              label={type.name}
              value={describeBalance(year, type, balances)}
            />
          ))}
        </Card>
        <RemindersSwitch />
        <Button label="Sign out" icon="log-out-outline" variant="dangerTint" onPress={signOut} />
      </ScreenScroll>
    </Screen>
  );
});
