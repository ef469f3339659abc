import { type Filters, isFiltered } from '@lectern/offline/catalogue';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shareLink } from '@/platform/share-link';
import { useEngine } from '@/shell';
import { IconButton, Screen, SearchField, showToast, space, useAfterPaint } from '@/ui';
import { queryStringOf } from '../filter-link';
import { NotReached } from '../not-reached';
import { useRefresh } from '../use-refresh';
import { CourseList } from './course-list';
import { useFilters } from './use-filters';

function share(filters: Filters): void {
  shareLink('/catalogue', queryStringOf(filters)).then(
    (sharing) => sharing === 'copied' && showToast('Link copied'),
    () => showToast("Couldn't share the link", { error: true }),
  );
}

export const CatalogueScreen = observer(function CatalogueScreen(): ReactElement {
  const { catalogue } = useEngine();
  const state = useFilters();
  const { filters, change } = state;
  useRefresh(catalogue);

  const shareButton = useAfterPaint(isFiltered(filters)) && (
    <IconButton
      icon="share-outline"
      label="Share this view"
      tone="brand"
      onPress={() => share(filters)}
      style={styles.share}
    />
  );
  return (
    <Screen scroll={false} title="Catalogue" actions={shareButton}>
      <View style={styles.search}>
        <SearchField
          placeholder="Search courses and disciplines"
          value={filters.query}
          onChangeText={(query) => change({ query })}
        />
      </View>
      {catalogue.listing ? (
        <CourseList {...state} listing={catalogue.listing} />
      ) : (
        <NotReached
          what="the catalogue"
          failure={catalogue.failure}
          onRetry={() => void catalogue.refresh()}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.md },
  // It is taller than the title, and must not push the field down when it appears.
  share: { marginVertical: -space.sm },
});
