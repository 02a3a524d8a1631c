import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';

import { FEATURE_ICONS } from '../constants/features';
import { TAB_SCREENS } from './routes';
import { TabBar } from './TabBar';

/** The icon of each tab, in display order. */
const TAB_ICONS = {
  Chats: FEATURE_ICONS.chat,
  Gallery: FEATURE_ICONS.gallery,
  Home: House,
  Prompts: FEATURE_ICONS.prompts,
  Settings,
};

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} icons={TAB_ICONS} />;

const TabNavigator = () => (
  <Tab.Navigator
    initialRouteName="Home"
    backBehavior="initialRoute"
    tabBar={renderTabBar}
    screenOptions={{ headerShown: false }}
  >
    {Object.keys(TAB_ICONS).map(name => (
      <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
    ))}
  </Tab.Navigator>
);

export default TabNavigator;
