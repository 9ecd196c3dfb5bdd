import { Children } from 'react';
import ListGroup from './ListGroup.js';
import SectionLabel from './SectionLabel.js';

/** A ListGroup under a label. Renders nothing without children. */
export default function ListSection({ title, children }) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListGroup>{children}</ListGroup>
    </>
  );
}
