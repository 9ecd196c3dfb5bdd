import { useState } from 'react';
import {
  MAX_BRAND_COLOR_COUNT,
  MIN_BRAND_COLOR_COUNT,
} from '../../../functions/domain/brand/collections.js';
import { mixColors, WHITE } from '../../../functions/domain/brand/colors.js';
import IconButton from '../../design/IconButton.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import { strings } from '../../i18n/strings.js';
import ColorPickerSheet from './ColorPickerSheet.js';
import ColorSwatch from './ColorSwatch.js';

const text = strings.brand;

/** `onChange` and `onRemove` receive the new list of colours. */
export default function BrandColorList({ colors, onChange, onRemove }) {
  const [editedIndex, setEditedIndex] = useState(null);
  const replaceColor = (index, ...replacements) => [
    ...colors.slice(0, index),
    ...replacements,
    ...colors.slice(index + 1),
  ];
  return (
    <>
      <ListGroup>
        {colors.map((color, index) => (
          <ListItem
            key={index}
            title={text.colorNames[index]}
            subtitle={color}
            label={`${text.colorNames[index]}, ${color}`}
            leading={<ColorSwatch color={color} />}
            onPress={() => setEditedIndex(index)}
            accessory={
              index >= MIN_BRAND_COLOR_COUNT && (
                <IconButton
                  icon="close"
                  label={text.removeColor(text.colorNames[index])}
                  onPress={() => onRemove(replaceColor(index))}
                />
              )
            }
          />
        ))}
        {colors.length < MAX_BRAND_COLOR_COUNT && (
          <ListItem
            icon="add"
            title={text.addColor}
            trailing={null}
            onPress={() => setEditedIndex(colors.length)}
          />
        )}
      </ListGroup>
      {editedIndex !== null && (
        <ColorPickerSheet
          title={text.colorNames[editedIndex]}
          initialColor={colors[editedIndex] ?? mixColors(colors[0], WHITE, 0.5)}
          onConfirm={(color) => onChange(replaceColor(editedIndex, color))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
