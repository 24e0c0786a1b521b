import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../src/app/services';
import { useSession } from '../src/app/session';
import type { ResponseOf, Role } from '../src/protocol/types';
import { ButtonRow } from '../src/ui/components/ButtonRow';
import { Chip } from '../src/ui/components/Chip';
import { Text } from '../src/ui/components/Text';
import { useToast } from '../src/ui/components/Toast';
import { useBottomPadding } from '../src/ui/hooks/useBottomPadding';
import { createStyles } from '../src/ui/theme/theme';
import { spacing } from '../src/ui/theme/tokens';

const ROLE_LABELS: [Role, string][] = [
  ['owner', 'Owner'],
  ['operator', 'Operator'],
  ['viewer', 'Viewer'],
];

export function DemoSignIn(): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const { http } = useServices();
  const { startSession } = useSession();
  const { showError } = useToast();

  async function signIn(role: Role): Promise<void> {
    try {
      const { data } = await http.post<ResponseOf<'post', '/auth/verify'>>('/dev/sign-in', {
        role,
      });
      await startSession({ token: data.token, userId: data.user.id });
    } catch (error) {
      showError(`Demo sign-in at ${http.defaults.baseURL} failed: ${String(error)}`);
    }
  }

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <Text variant="caption" color="textSecondary" align="center">
        Development only: open the demo farm as
      </Text>
      <ButtonRow>
        {ROLE_LABELS.map(([role, label]) => (
          <Chip key={role} label={label} onPress={() => void signIn(role)} />
        ))}
      </ButtonRow>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { padding: spacing.md, backgroundColor: colors.surface },
}));
