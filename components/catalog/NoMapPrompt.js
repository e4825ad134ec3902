import Search from 'lucide-react-native/icons/search';
import { Button } from '../Button.js';
import { EmptyState } from '../EmptyState.js';
import { Illustration } from '../Illustration.js';

export function NoMapPrompt({
  message = 'Nobody is using one yet. Find your venue and friends get the same map.',
  onBrowseCatalog,
}) {
  return (
    <EmptyState
      illustration={<Illustration name="noMap" />}
      message={message}
      title="Pick a map for this group"
    >
      <Button icon={Search} label="Browse catalog" onPress={onBrowseCatalog} />
    </EmptyState>
  );
}
