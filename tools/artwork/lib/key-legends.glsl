// A stroke font for four keyboard rows, from the bottom row up. Columns repeat after eight keys.
#include "shapes"

// Each legend is a polyline of up to 12 points. A point is a byte whose hexadecimal digits are
// x (1 to 7) and y (1 to 9); a zero byte ends the polyline.
const uvec3 LEGENDS[32] = uvec3[](
  uvec3(0x19791171u, 0x00000000u, 0x00000000u),  // Z
  uvec3(0x19714579u, 0x11000000u, 0x00000000u),  // X
  uvec3(0x77685939u, 0x28161422u, 0x31516273u),  // C
  uvec3(0x19417900u, 0x00000000u, 0x00000000u),  // V
  uvec3(0x11195968u, 0x66551555u, 0x74725111u),  // B
  uvec3(0x11197179u, 0x00000000u, 0x00000000u),  // N
  uvec3(0x11194379u, 0x71000000u, 0x00000000u),  // M
  uvec3(0x42310000u, 0x00000000u, 0x00000000u),  // Comma
  uvec3(0x11497164u, 0x24000000u, 0x00000000u),  // A
  uvec3(0x78593918u, 0x17266473u, 0x72513112u),  // S
  uvec3(0x11194968u, 0x76746241u, 0x11000000u),  // D
  uvec3(0x79191565u, 0x15110000u, 0x00000000u),  // F
  uvec3(0x78593928u, 0x16142231u, 0x51727545u),  // G
  uvec3(0x19111575u, 0x79710000u, 0x00000000u),  // H
  uvec3(0x69635241u, 0x31120000u, 0x00000000u),  // J
  uvec3(0x19111479u, 0x36710000u, 0x00000000u),  // K
  uvec3(0x51311317u, 0x39597773u, 0x51624471u),  // Q
  uvec3(0x19214761u, 0x79000000u, 0x00000000u),  // W
  uvec3(0x79191565u, 0x15117100u, 0x00000000u),  // E
  uvec3(0x11195978u, 0x76551545u, 0x71000000u),  // R
  uvec3(0x19794941u, 0x00000000u, 0x00000000u),  // T
  uvec3(0x19457945u, 0x41000000u, 0x00000000u),  // Y
  uvec3(0x19132231u, 0x51627379u, 0x00000000u),  // U
  uvec3(0x49410000u, 0x00000000u, 0x00000000u),  // I
  uvec3(0x51311317u, 0x39597773u, 0x51000000u),  // 0
  uvec3(0x19794675u, 0x72513112u, 0x00000000u),  // 3
  uvec3(0x61691373u, 0x00000000u, 0x00000000u),  // 4
  uvec3(0x79291536u, 0x56757251u, 0x31120000u),  // 5
  uvec3(0x69391712u, 0x31517274u, 0x56361400u),  // 6
  uvec3(0x19793100u, 0x00000000u, 0x00000000u),  // 7
  uvec3(0x35173959u, 0x77553513u, 0x31517355u),  // 8
  uvec3(0x21517378u, 0x59391816u, 0x34547600u)   // 9
);

vec2 getLegendPoint(uvec3 legend, int index) {
  uint bits = legend[index / 4] >> (24 - 8 * (index % 4));
  return vec2(bits >> 4 & 15u, bits & 15u);
}

// Distance from the strokes of a legend of height 1 that is centered on the origin.
float getLegendDistance(vec2 point, int column, int row) {
  uvec3 legend = LEGENDS[row * 8 + (column & 7)];
  vec2 latticePoint = point * 8. + vec2(4., 5.);
  float nearest = 99.;
  for (int index = 1; index < 12; index++) {
    vec2 start = getLegendPoint(legend, index - 1), end = getLegendPoint(legend, index);
    if (end.x > 0.) nearest = min(nearest, getLineDistance(latticePoint, start, end));
  }
  return nearest / 8.;
}
