import PromptEditorScreen from '../../screens/Prompts/PromptEditorScreen';
import PromptsScreen from '../../screens/Prompts/PromptsScreen';

export const promptRoutes = {
  tabs: { Prompts: PromptsScreen },
  screens: { PromptEditor: PromptEditorScreen },
};
