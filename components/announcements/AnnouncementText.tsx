import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { tones } from '@/constants/theme';
import { useToast } from '@/contexts/FeedbackContext';
import { splitAtLinks } from '@/domain/announcements/links';
import { Text } from '../ui/Text';

/** Plain text with its line breaks, whose web addresses can be tapped. */
export function AnnouncementText({ text }: { text: string }): ReactElement {
  const toast = useToast();
  const follow = (address: string): object =>
    Platform.OS === 'web'
      ? { href: address, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: () => openURL(address).catch(() => toast('This link could not be opened.', { tone: 'bad' })) };
  return (
    <Text selectable style={styles.text}>
      {splitAtLinks(text).map((part, index) =>
        part.isLink ? (
          <Text
            key={index}
            role="link"
            color={tones.info.text}
            style={[styles.text, styles.link]}
            {...follow(part.text)}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { lineHeight: 24 },
  link: { textDecorationLine: 'underline' },
});
