import { Placeholder } from '../../../components/Placeholder';
import { CATEGORY_LABELS } from '../../../domain/category';
import { FileBrowser } from '../../files/FileBrowser';
import type { ScreenProps } from '../../navigation/routes';

export function CategoryScreen({ route, navigation }: ScreenProps<'Category'>) {
  const { category, volume } = route.params;
  const title = CATEGORY_LABELS[category];
  const empty =
    category === 'appData'
      ? {
          hint: 'Android hides most app data from every scan.',
          action: {
            label: 'See app sizes',
            onPress: () => navigation.popTo('Tabs', { screen: 'Apps' }),
          },
        }
      : {
          hint: 'The last scan found no files of this kind.',
          action: { label: 'Back to Dashboard', onPress: navigation.goBack },
        };
  return (
    <FileBrowser
      title={title}
      fixed={{ category }}
      initial={{ volume }}
      empty={<Placeholder icon="folder-open-outline" title="Nothing here" {...empty} />}
    />
  );
}
