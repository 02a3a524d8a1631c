import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useUpdateAccountMutation } from '../../api/accountApi';
import { useGetCatalogQuery } from '../../api/catalogApi';
import { LANGUAGE_OPTIONS } from '../../constants/languages';
import { useLanguage } from '../../context/LanguageContext';
import { useNotices } from '../../context/NoticeContext';
import {
  selectThemeMode,
  setLanguage,
  setThemeMode,
} from '../../store/preferencesSlice';
import { ListGroup } from '../common/ListGroup';
import { SegmentedControl } from '../common/SegmentedControl';
import { DefaultVoiceRow } from '../voice/DefaultVoiceRow';
import { OptionRow } from './OptionRow';
import { SettingsRow } from './SettingsRow';

const THEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };
const REPLY_LANGUAGES = ['auto', 'ur', 'ur-Latn', 'en'];

/** The device's preferences, and those of `account` once it has loaded. */
export const PreferenceGroup = ({ account }) => {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { language } = useLanguage();
  const { showErrorToast } = useNotices();
  const themeMode = useSelector(selectThemeMode);
  const { data: catalog } = useGetCatalogQuery();
  const [updateAccount] = useUpdateAccountMutation();

  // The account's language selects only the language of mails, so the UI changes even if the request fails.
  const changeLanguage = selectedLanguage => {
    dispatch(setLanguage(selectedLanguage));
    updateAccount({ language: selectedLanguage });
  };

  const changeReplyLanguage = replyLanguage =>
    updateAccount({ replyLanguage })
      .unwrap()
      .catch(() => showErrorToast(t('replyLanguage.saveError')));

  return (
    <ListGroup>
      <OptionRow
        icon={Languages}
        title={t('language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={changeLanguage}
      />
      <SettingsRow
        icon={Palette}
        title={t('theme')}
        hasChevron={false}
        trailing={
          <SegmentedControl
            label={t('theme')}
            options={Object.entries(THEME_ICONS).map(([value, icon]) => ({
              value,
              icon,
              label: t(`themes.${value}`),
            }))}
            value={themeMode}
            onChange={mode => dispatch(setThemeMode(mode))}
            isIconOnly
          />
        }
      />
      {account && catalog?.capabilities.speech && <DefaultVoiceRow />}
      {account && (
        <OptionRow
          icon={MessageSquareText}
          title={t('replyLanguage.title')}
          description={t('replyLanguage.description')}
          options={REPLY_LANGUAGES.map(value => ({
            value,
            label: t(`replyLanguage.options.${value}.label`),
            description: t(`replyLanguage.options.${value}.description`),
          }))}
          value={account.replyLanguage}
          onChange={changeReplyLanguage}
        />
      )}
      {account && (
        <SettingsRow
          icon={NotebookPen}
          title={t('instructions.title')}
          value={
            account.customInstructions
              ? t('instructions.on')
              : t('instructions.off')
          }
          onPress={() => navigation.navigate('CustomInstructions')}
        />
      )}
    </ListGroup>
  );
};
