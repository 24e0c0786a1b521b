import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PushMessage } from '../src/app/pushGateway';
import { useApi } from '../src/app/session';
import type { ApiClient } from '../src/protocol/apiClient';
import { Banner } from '../src/ui/components/Banner';
import { Icon } from '../src/ui/components/Icon';
import { IconButton } from '../src/ui/components/IconButton';
import { TextButton } from '../src/ui/components/TextButton';
import { useToast } from '../src/ui/components/Toast';
import { createStyles } from '../src/ui/theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../src/ui/theme/tokens';
import { emitPushMessage } from './fakePushGateway';

/** The newest alert of the user's first site, as the server would push it. */
async function createTestMessage(api: ApiClient): Promise<PushMessage> {
  const [site] = (await api.get('/sites')).items;
  const page = site && (await api.get('/alerts', { query: { siteId: site.id, limit: 1 } }));
  const alert = page?.items[0];
  if (!alert) return { title: 'Test push', body: 'No alerts yet.', data: {}, isOpened: false };
  const { title, message, siteId, deviceId, routineId } = alert;
  return { title, body: message, data: { siteId, deviceId, routineId }, isOpened: false };
}

/** A tab in the right gutter. It emits a push and shows it as the phone would, ready to be opened. */
export function PushTestButton(): ReactNode {
  const api = useApi();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { showError } = useToast();
  const [message, setMessage] = useState<PushMessage | null>(null);

  function receiveMessage(received: PushMessage): void {
    setMessage(received);
    emitPushMessage(received);
  }

  function openMessage(opened: PushMessage): void {
    setMessage(null);
    emitPushMessage({ ...opened, isOpened: true });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Development only: emit a test push"
        hitSlop={{ left: spacing.sm }}
        style={styles.tab}
        onPress={() => void createTestMessage(api).then(receiveMessage, showError)}
      >
        <Icon name="bell" size={10} color="textSecondary" />
      </Pressable>
      {message && (
        <View style={[styles.notification, { top: top + spacing.sm }]}>
          <Banner
            icon="bell"
            title={message.title}
            message={message.body}
            backgroundColor="text"
            textColor="background"
          >
            <TextButton label="Open" color="background" onPress={() => openMessage(message)} />
            <IconButton
              icon="close"
              label="Close"
              color="background"
              onPress={() => setMessage(null)}
            />
          </Banner>
        </View>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  tab: {
    position: 'absolute',
    right: 0,
    top: '60%',
    width: spacing.md,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.tile,
    borderBottomLeftRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  notification: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
