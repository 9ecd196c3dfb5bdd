import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Card from './Card.js';
import Divider from './Divider.js';

/** A card of ListItems with dividers between them. */
export default function ListGroup({ children }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { paddingVertical: 2, gap: 0 } });
