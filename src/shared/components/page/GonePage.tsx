import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../base/Icon';
import {EmptyState} from '../feedback/states';
import {Page} from './Page';

interface GonePageProps {
  header: string;
  icon: IconName;
  title: string;
  message?: string;
}

/** Stands in for a screen whose record has left the phone. */
export function GonePage({header, ...why}: GonePageProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Page title={header}>
      <EmptyState
        tone="neutral"
        {...why}
        action={{
          label: t('actions.goBack'),
          onPress: () => navigation.goBack(),
        }}
      />
    </Page>
  );
}
