import { FEATURE_ICONS } from '../../constants/features';
import { PROMPT_CATEGORIES } from '../../constants/prompts';
import { IconTile } from '../common/IconTile';

/** A built-in prompt shows its category, and the user's own its target. */
export const PromptIcon = ({ prompt: { ownerId, category, target } }) =>
  ownerId ? (
    <IconTile icon={FEATURE_ICONS[target]} tint={target} />
  ) : (
    <IconTile {...PROMPT_CATEGORIES[category]} />
  );
