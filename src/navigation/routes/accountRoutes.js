import CreditHistoryScreen from '../../screens/CreditHistory/CreditHistoryScreen';
import HomeScreen from '../../screens/Home/HomeScreen';
import PlansScreen from '../../screens/Plans/PlansScreen';
import CustomInstructionsScreen from '../../screens/Settings/CustomInstructionsScreen';
import SettingsScreen from '../../screens/Settings/SettingsScreen';
import TeamScreen from '../../screens/Team/TeamScreen';

export const accountRoutes = {
  tabs: { Home: HomeScreen, Settings: SettingsScreen },
  screens: {
    CreditHistory: CreditHistoryScreen,
    CustomInstructions: CustomInstructionsScreen,
    Plans: PlansScreen,
    Team: TeamScreen,
  },
};
