import { REPLIES, REPLY_TEXTS, type Reply } from '@dingdot/contract/replies';
import { useEffect, useState } from 'react';
import { AppState, Pressable, StyleSheet, Text, View } from 'react-native';

import type { RecordedPush } from '../fakes/fakeNotificationService';
import type { FakeServices } from '../fakes/fakeServices';

const VISIBLE_DURATION_MS = 8_000;

/** Stands in for the system's notification banner and its reply actions. */
export function PushBanner({ notificationService }: Pick<FakeServices, 'notificationService'>) {
  const [push, setPush] = useState<RecordedPush | null>(null);
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => notificationService.subscribeToBanners(setPush), [notificationService]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  useEffect(() => {
    // The banner stays while another tab, such as the visitor's page, hides the app.
    if (appState === 'background') return;
    const timer = setTimeout(() => setPush(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push, appState]);

  if (!push) return null;
  const { eventId, dotId } = push;

  function sendResponse(reply: Reply | null) {
    setPush(null);
    if (eventId && dotId) notificationService.respondToNotification({ eventId, dotId }, reply);
  }

  return (
    <View role="region" aria-label="Notification" style={styles.banner}>
      <View style={styles.header}>
        <Pressable role="button" style={styles.content} onPress={() => sendResponse(null)}>
          <Text style={styles.title}>{push.title}</Text>
          <Text style={styles.text}>{push.body}</Text>
        </Pressable>
        <Pressable
          role="button"
          aria-label="Dismiss notification"
          style={styles.dismiss}
          onPress={() => setPush(null)}
        >
          <Text style={styles.text}>✕</Text>
        </Pressable>
      </View>
      {eventId !== null && (
        <View style={styles.actions}>
          {REPLIES.map((reply) => (
            <Pressable
              key={reply}
              role="button"
              style={styles.action}
              onPress={() => sendResponse(reply)}
            >
              <Text style={styles.text}>{REPLY_TEXTS[reply]}</Text>
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}

// The banner belongs to the system, so it does not use the app's theme.
const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 56,
    left: 8,
    right: 8,
    borderRadius: 24,
    backgroundColor: '#33363F',
    boxShadow: '0 12px 32px rgba(0, 0, 0, 0.4)',
  },
  header: { flexDirection: 'row' },
  content: { flex: 1, gap: 2, paddingVertical: 14, paddingLeft: 18 },
  dismiss: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
  title: { color: '#FFFFFF', fontSize: 15, fontWeight: '600' },
  text: { color: '#E8EAEF', fontSize: 14 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: 10, paddingTop: 0 },
  action: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: '#474B56',
  },
});
