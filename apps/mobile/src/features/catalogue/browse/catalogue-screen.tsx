import { type Filters, isFiltered } from '@lectern/offline/catalogue';
import { useIsFocused } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { memo, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { shareLink } from '@/platform/share-link';
import { useEngine } from '@/shell';
import {
  IconButton,
  Screen,
  ScreenTitle,
  SearchField,
  showToast,
  space,
  useAfterPaint,
} from '@/ui';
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

export function CatalogueScreen(): ReactElement {
  return (
    <Screen scroll={false}>
      <Browser />
    </Screen>
  );
}

const Browser = observer(function Browser(): ReactElement {
  const { catalogue } = useEngine();
  const state = useFilters();
  const { filters, change } = state;
  useRefresh(catalogue);
  useEffect(() => void catalogue.readAhead(), [catalogue]);
  return (
    <>
      <View style={styles.top}>
        <Title filters={useAfterPaint(filters)} />
        <SearchField
          placeholder="Search courses and disciplines"
          value={filters.query}
          onChangeText={(query) => change({ query })}
        />
      </View>
      {catalogue.listing ? <CourseList {...state} listing={catalogue.listing} /> : <NoListing />}
    </>
  );
});

const NoListing = observer(function NoListing(): ReactElement | null {
  const { catalogue } = useEngine();
  // A tab that is only drawn ahead asks the server for nothing, so its spinner would never stop.
  if (!useIsFocused()) return null;
  return (
    <NotReached
      what="the catalogue"
      failure={catalogue.failure}
      onRetry={() => void catalogue.refresh()}
    />
  );
});

const Title = memo(function Title({ filters }: { filters: Filters }): ReactElement {
  const shareButton = isFiltered(filters) && (
    <IconButton
      icon="share-outline"
      label="Share this view"
      tone="brand"
      onPress={() => share(filters)}
    />
  );
  return <ScreenTitle title="Catalogue" actions={shareButton} />;
});

const styles = StyleSheet.create({
  top: { gap: space.sm, padding: space.lg, paddingTop: space.xxl, paddingBottom: space.md },
});
