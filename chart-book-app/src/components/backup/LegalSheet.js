import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import { useServices } from '../../stores/hooks.js';
import Button from '../common/Button.js';
import Sheet from '../common/Sheet.js';
import Words from '../common/Words.js';

/** One of the pages in public/, drawn from the same text so that it can be read with no connection. */
export default function LegalSheet({ page, onClose }) {
  const { t } = useTranslation();
  const { hasAddressBar } = useServices();
  const { title, sections } = t(`backup.legal.${page}`, { returnObjects: true });
  return (
    <Sheet title={title} onClose={onClose}>
      {sections.map(([heading, ...paragraphs]) => (
        <View key={heading} style={styles.section}>
          <Words look="strong" role="heading" aria-level={2}>
            {heading}
          </Words>
          {paragraphs.map((paragraph) => (
            <Words key={paragraph} look="secondary" style={styles.paragraph}>
              {paragraph}
            </Words>
          ))}
        </View>
      ))}
      {hasAddressBar && (
        <Button
          kind="plain"
          role="link"
          label={t('backup.openWebPage')}
          onPress={() => Linking.openURL(`/${page}.html`)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  paragraph: { lineHeight: 21 },
});
