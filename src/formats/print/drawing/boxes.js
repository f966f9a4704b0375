/** A shape's box is given in fractions of its whole drawing. */
export const WHOLE = {x: 0, y: 0, width: 1, height: 1};

/** The points between a shape's left, top, right and bottom and its text. */
export const USUAL_INSETS = [7.2, 3.6, 7.2, 3.6];

/** The box of a group's `member`, which is placed in the group's own `space`. */
export function within(group, space, member) {
  const across = group.width / (space.width || 1);
  const down = group.height / (space.height || 1);
  return {
    x: group.x + (member.x - space.x) * across,
    y: group.y + (member.y - space.y) * down,
    width: member.width * across,
    height: member.height * down,
  };
}
