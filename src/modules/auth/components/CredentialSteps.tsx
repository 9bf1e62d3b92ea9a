import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { SentCode } from '../hooks/useCodeRequest';
import { EmailStep } from './EmailStep';
import { PasswordStep } from './PasswordStep';
import { SignInCodeStep } from './SignInCodeStep';

type StepParamList = {
  Email: undefined;
  Password: { email: string };
  Code: SentCode;
};

type StepProps<Name extends keyof StepParamList> = NativeStackScreenProps<
  StepParamList,
  Name
>;

const Stack = createNativeStackNavigator<StepParamList>();

interface CredentialStepsProps {
  /** Reports whether the customer came through "Forgot password", and so expects to choose a new one. */
  onPasswordResetChange: (isResettingPassword: boolean) => void;
}

/** A stack of its own, so that the back gesture returns one step and the whole flow closes at once. */
export function CredentialSteps({
  onPasswordResetChange,
}: CredentialStepsProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="Email"
        listeners={{ focus: () => onPasswordResetChange(false) }}
      >
        {({ navigation }: StepProps<'Email'>) => (
          <EmailStep
            onCodeSent={sentCode => navigation.navigate('Code', sentCode)}
            onUsePassword={email => navigation.navigate('Password', { email })}
          />
        )}
      </Stack.Screen>
      <Stack.Screen
        name="Password"
        listeners={{ focus: () => onPasswordResetChange(false) }}
      >
        {({ navigation, route }: StepProps<'Password'>) => (
          <PasswordStep
            initialEmail={route.params.email}
            onResetCodeSent={sentCode => {
              onPasswordResetChange(true);
              navigation.navigate('Code', sentCode);
            }}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="Code">
        {({ route }) => <SignInCodeStep sentCode={route.params} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
