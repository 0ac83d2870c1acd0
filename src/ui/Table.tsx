import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { space } from '@/theme';

import { Card } from './Card';
import { Row } from './layout';
import { Text } from './Text';
import { usePalette } from './usePalette';

export interface TableRow {
  name: string;
  cells: string[];
  isMarked?: boolean;
}

export interface TableProps {
  headings: string[];
  rows: TableRow[];
}

/** Named rows of figures. A screen reader hears each row whole, with its headings. */
export function Table({ headings, rows }: TableProps): ReactNode {
  const { well, honeyWash } = usePalette();
  return (
    <Card flush>
      <Row aria-hidden style={[styles.row, styles.head, { backgroundColor: well }]}>
        {headings.map((heading, column) => (
          <Text
            key={column}
            variant="captionStrong"
            color="muted"
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {heading}
          </Text>
        ))}
      </Row>
      {rows.map(({ name, cells, isMarked }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Row
            accessible
            aria-label={`${name}: ${cells.map((cell, column) => `${headings[column]} ${cell}`).join(', ')}`}
            style={[styles.row, isMarked && { backgroundColor: honeyWash }]}
          >
            <Text maxFontSizeMultiplier={1.3} variant={isMarked ? 'smallStrong' : 'small'} grow>
              {name}
            </Text>
            {cells.map((cell, column) => (
              <Text
                key={column}
                variant="figureSmall"
                maxFontSizeMultiplier={1.3}
                style={styles.cell}
              >
                {cell}
              </Text>
            ))}
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: 10 },
  head: { justifyContent: 'flex-end' },
  cell: { width: '26%', textAlign: 'right' },
});
