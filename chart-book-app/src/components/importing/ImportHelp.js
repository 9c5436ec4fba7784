import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Group from '../common/Group.js';
import Words from '../common/Words.js';

const TOPICS = ['forums', 'otherApp', 'typed'];

export default function ImportHelp() {
  const { t } = useTranslation();
  return (
    <Group title={t('importing.help.title')}>
      {TOPICS.map((topic) => (
        <View key={topic}>
          <Words look="strong">{t(`importing.help.${topic}.title`)}</Words>
          <Words look="secondary">{t(`importing.help.${topic}.text`)}</Words>
        </View>
      ))}
    </Group>
  );
}
