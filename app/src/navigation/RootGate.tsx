import type { User } from '@mining-permits/contract/schemas/accounts';
import type { ComponentProps, ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useHealth, useUserRefresh } from '../hooks/api/useSession';
import { AwaitingApprovalScreen } from '../screens/gate/AwaitingApprovalScreen';
import { ResetPasswordScreen } from '../screens/gate/ResetPasswordScreen';
import { SetUpScreen } from '../screens/gate/SetUpScreen';
import { SignInScreen } from '../screens/gate/SignInScreen';
import { SuspendedScreen } from '../screens/gate/SuspendedScreen';
import { useAppSelector } from '../store';
import { Container } from './Container';
import { screensWhere } from './registry';
import { RoleTabs } from './RoleTabs';
import { Stack } from './Stack';

declare module './params' {
  interface ScreenParams {
    ResetPassword: undefined;
  }
}

const SET_UP = { SetUp: { component: SetUpScreen } };
const SIGNED_OUT = {
  SignIn: { component: SignInScreen },
  ResetPassword: { component: ResetPasswordScreen },
};
const SUSPENDED = { Suspended: { component: SuspendedScreen } };
const PENDING = {
  AwaitingApproval: { component: AwaitingApprovalScreen },
  ...screensWhere(({ beforeApproval }) => beforeApproval),
};

/** No tabs and no URLs: a link that was opened waits until the user is in. */
function Lobby(stack: ComponentProps<typeof Stack>): ReactElement {
  return (
    <SafeAreaView edges={['bottom']} style={{ flex: 1 }}>
      <Container key={stack.root}>
        <Stack {...stack} />
      </Container>
    </SafeAreaView>
  );
}

function SignedOut(): ReactElement {
  return useHealth().data?.setupNeeded ? (
    <Lobby root="SetUp" screens={SET_UP} />
  ) : (
    <Lobby root="SignIn" screens={SIGNED_OUT} />
  );
}

function SignedIn({ user }: { user: User }): ReactElement {
  useUserRefresh(user);
  const { role, status } = user;
  if (status === 'suspended') {
    return <Lobby root="Suspended" screens={SUSPENDED} />;
  }
  if (role && status === 'active') return <RoleTabs key={role} role={role} />;
  const root = role ? 'AwaitingApproval' : 'RoleRegistration';
  return <Lobby root={root} screens={PENDING} />;
}

export function RootGate(): ReactElement {
  const user = useAppSelector(state => state.session?.user);
  return user ? <SignedIn key={user.id} user={user} /> : <SignedOut />;
}
