import type {ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '@shared/constants/theme';
import {PageFrame, type PageOptions} from './PageFrame';

interface PageProps extends PageOptions {
  /** When false, the children fill the page to its edges, as a map does. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Page({
  scroll = true,
  scrollRef,
  children,
  ...options
}: PageProps) {
  return (
    <PageFrame {...options}>
      {(scrolling, bottomInset) =>
        scroll ? (
          <ScrollView
            {...scrolling}
            ref={scrollRef}
            contentContainerStyle={[
              scrolling.contentContainerStyle,
              styles.spaced,
            ]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fixed, {marginBottom: bottomInset}]}>
            {children}
          </View>
        )
      }
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  spaced: {gap: spacing.md},
  fixed: {flex: 1},
});
