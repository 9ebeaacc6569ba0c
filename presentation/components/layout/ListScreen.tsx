import type { ReactElement, ReactNode } from "react";
import { FlatList, View } from "react-native";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import type { LoadableList } from "../../hooks/useRead";
import { EmptyState, type EmptyStateProps } from "../feedback/EmptyState";
import { Loaded } from "../feedback/Loaded";
import { Spinner } from "../feedback/Spinner";
import { ScreenFrame, type FrameProps } from "./ScreenFrame";

interface Props<Item> extends FrameProps {
  list: LoadableList<Item>;
  renderItem(item: Item, index: number): ReactElement;
  /** Undefined while the header is all that there is to show. */
  empty: EmptyStateProps | undefined;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
}

/** A virtualised list with paging, pull to refresh, and its loading, empty, error and offline states. */
export function ListScreen<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  header,
  ...frame
}: Props<Item>): ReactNode {
  return (
    <ScreenFrame {...frame}>
      <FlatList
        data={list.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View className="pb-3">{renderItem(item, index)}</View>
        )}
        contentContainerStyle={{ padding: 16 }}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        refreshControl={usePullToRefresh(list.refetch)}
        onEndReached={list.loadMore}
        ListHeaderComponent={
          header ? <View className="gap-4 pb-4">{header}</View> : null
        }
        ListEmptyComponent={
          <Loaded query={list}>
            {() => empty && <EmptyState {...empty} />}
          </Loaded>
        }
        ListFooterComponent={list.isLoadingMore ? <Spinner /> : null}
      />
    </ScreenFrame>
  );
}
