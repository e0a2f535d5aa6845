import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  type CustomRendererProps,
  type TBlock,
  TChildrenRenderer,
  type TNode,
  TNodeChildrenRenderer,
} from 'react-native-render-html';

import { useTranslation } from '@/locales/use-translation';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { getNodeText } from '../article-text';

import { layOutTable, type TableCell } from './table-layout';

/** A table that scrolls sideways when it is wider than the page. */
export function BodyTable({ tnode, style }: CustomRendererProps<TBlock>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const emWidth = Number(tnode.styles.nativeTextFlow.fontSize) * fontScale;
  const rows = layOutTable(listRows(tnode));

  return (
    <View style={style}>
      <TChildrenRenderer
        tchildren={tnode.children.filter(({ tagName }) => tagName === 'caption')}
      />
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={0}
        testID="table-scroll-view"
        contentContainerStyle={styles.grow}
      >
        <View role="table" aria-label={t('article.table')} style={styles.grow}>
          {rows.map((cells, rowIndex) => (
            <View
              key={rowIndex}
              role="row"
              style={[styles.row, { borderBottomColor: colors.border }]}
            >
              {cells.map(({ content, widthEm }, cellIndex) => (
                <View
                  key={cellIndex}
                  role="cell"
                  style={[
                    { width: widthEm * emWidth, flexGrow: widthEm },
                    content?.tagName === 'th' && { backgroundColor: colors.surfaceRaised },
                  ]}
                >
                  <View style={styles.cellContent}>
                    {content && <TNodeChildrenRenderer tnode={content} />}
                  </View>
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

function listRows(node: TNode): TableCell<TNode>[][] {
  if (node.tagName !== 'tr') return node.children.flatMap(listRows);
  const cellNodes = node.children.filter(({ tagName }) => tagName === 'td' || tagName === 'th');
  return [
    cellNodes.map((content) => ({
      content,
      text: getNodeText(content),
      columnSpan: parseSpan(content.attributes.colspan),
      rowSpan: parseSpan(content.attributes.rowspan),
    })),
  ];
}

function parseSpan(attribute = ''): number {
  return Math.max(1, parseInt(attribute, 10) || 1);
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  cellContent: { paddingHorizontal: 10, paddingVertical: spacing.sm },
});
