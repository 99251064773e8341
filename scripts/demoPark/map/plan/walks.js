// Where guests walk. A path's ends join whichever earlier path is beside them. `stairs` marks a
// flight of steps, with its ramp on the left (1) or right (-1).

// prettier-ignore
export const PATHS = [
  { name: 'Lakeside Walk', width: 9, closed: true, through: [[0, -108], [-55, -107], [-105, -90], [-143, -48], [-162, 5], [-142, 58], [-97, 98], [-35, 128], [30, 123], [90, 114], [138, 72], [166, 15], [150, -45], [110, -88], [55, -106]] },
  { name: 'High Street', width: 12, through: [[0, -108], [3, -150], [-3, -200], [1, -250], [0, -310], [0, -362]] },

  // Smugglers' Cove
  { name: 'Wreckers Lane', width: 7, through: [[-143, -48], [-190, -58], [-245, -52], [-292, -82], [-320, -128], [-292, -170], [-232, -188], [-172, -174], [-120, -196], [-60, -198], [-3, -200]] },
  { width: 7, through: [[-245, -52], [-272, -12], [-274, 30], [-262, 72], [-240, 110]], stairs: { at: [-274, 26], side: 1 } },
  { width: 4, through: [[-105, -90], [-122, -122], [-146, -146], [-150, -180]] },
  { width: 3, through: [[-292, -82], [-274, -116], [-246, -140], [-240, -166], [-232, -188]] },
  { width: 3, through: [[-160, 22], [-186, 44], [-222, 40], [-240, 12], [-228, -18], [-206, -36], [-204, -57]] },

  // Ember Peak
  { name: 'Crater Road', width: 8, through: [[-142, 58], [-176, 80], [-208, 96], [-240, 110], [-254, 158], [-218, 196], [-160, 214], [-104, 202], [-62, 172], [-35, 128]] },
  { width: 4, through: [[-208, 96], [-186, 126], [-152, 130], [-118, 146], [-106, 172], [-104, 202]], stairs: { at: [-106, 176], side: 1 } },
  { width: 6, through: [[-104, 202], [-52, 222], [10, 222], [75, 208]] },
  { width: 3, through: [[-226, 190], [-254, 200], [-266, 226], [-256, 246], [-228, 238], [-200, 226], [-192, 207]] },

  // Clockwork Quarter
  { name: 'Escapement Street', width: 8, through: [[30, 123], [38, 162], [75, 208], [128, 234], [182, 222], [204, 176], [196, 130], [168, 98], [138, 72]] },
  { name: 'North Lane', width: 6, through: [[75, 208], [70, 256], [80, 290], [85, 326]] },
  { width: 3.5, through: [[48, 176], [84, 172], [122, 182], [152, 172], [150, 136], [124, 116], [112, 98]] },
  { width: 3, through: [[-4, 128], [-14, 160], [-6, 192], [10, 222]], stairs: { at: [-13, 166], side: 1 } },

  // Whispering Woods
  { name: 'Foxglove Way', width: 6, through: [[166, 15], [212, 24], [260, 44], [308, 30], [336, -12], [312, -54], [260, -72], [206, -56], [150, -45]] },
  { width: 5, through: [[260, 44], [266, 92], [254, 136], [228, 156], [204, 166]] },
  { width: 2.5, through: [[232, 31], [226, 6], [242, -4], [240, -36], [226, -62]] },
  { width: 2.5, through: [[152, 50], [186, 62], [206, 84], [236, 80], [265, 78]], stairs: { at: [176, 57], side: 1 } },
  { width: 2.5, through: [[242, -4], [268, 6], [296, -6], [298, -32], [306, -57]] },

  // Buttercup Farm
  { name: 'Clover Lane', width: 7, through: [[128, -72], [150, -122], [200, -156], [254, -150], [298, -176], [296, -224], [240, -248], [182, -236], [130, -206], [66, -204], [-3, -200]] },
  { width: 5, through: [[254, -150], [268, -112], [260, -72]] },
  { width: 3, through: [[222, -156], [236, -182], [256, -206], [254, -245]] },
  { width: 3.5, through: [[3, -150], [40, -160], [80, -156], [122, -150], [168, -138]] },
  { width: 2.5, through: [[292, -170], [308, -152], [320, -138]] },
  { width: 2.5, through: [[98, -203], [104, -232], [132, -246], [166, -250], [190, -239]] },

  // Harbour Gate, its pier and the island
  { width: 3, through: [[-98, -92], [-100, -134], [-78, -160], [-50, -176], [-2, -178]] },
  { width: 3, through: [[-134, -192], [-144, -232], [-122, -264], [-88, -256], [-76, -226], [-84, -198]] },
  { name: 'The Pier', width: 6, through: [[0, -108], [0, -76], [0, -48]] },
  { name: 'Heron Bridge', width: 4, through: [[-70, 114], [-52, 84], [-18, 44], [8, 18], [44, 10], [84, 2], [122, -20], [150, -45]] },
  { width: 2, through: [[-12, 37], [8, 47], [32, 40], [44, 24], [40, 11]] },
  { width: 4, through: [[0, -360], [-32, -356], [-66, -352]] },
  { width: 4, through: [[0, -360], [30, -358], [62, -356]] },
];

export const PLAZAS = [
  { name: 'Arrivals', at: [0, -358], radius: 21 },
  { name: 'Welcome Square', at: [0, -312], radius: 21, fountain: [-11, -303] },
  { name: 'Compass Square', at: [-3, -200], radius: 18 },
  { name: 'The Promenade', at: [1, -116], radius: 19 },
  { name: 'Doubloon Quay', at: [-245, -54], radius: 20, fountain: [-243, -64] },
  { at: [-290, -168], radius: 12 },
  { name: 'The Caldera', at: [-238, 112], radius: 22, fountain: [-230, 121] },
  { at: [-160, 212], radius: 13 },
  { name: 'Pendulum Square', at: [75, 208], radius: 23, fountain: [84, 198] },
  { at: [200, 172], radius: 13 },
  { at: [85, 324], radius: 8 },
  { name: 'The Glade', at: [260, 44], radius: 17 },
  { name: 'The Farmyard', at: [202, -156], radius: 19, fountain: [205, -146] },
  { at: [296, -200], radius: 11 },
  { at: [8, 18], radius: 8 },
];

// Streets of buildings gather round these. `size` scales the buildings and `gap` parts them.
export const VILLAGES = [
  { at: [0, -240], radius: 112, size: 1.1, gap: 0.4 },
  { at: [-250, -70], radius: 82, size: 0.9, gap: 0.8 },
  { at: [-280, -170], radius: 52, size: 0.85, gap: 1.2 },
  { at: [-236, 112], radius: 62, size: 0.9, gap: 2.5 },
  { at: [-140, 208], radius: 56, size: 0.85, gap: 3 },
  { at: [80, 214], radius: 104, size: 1.15, gap: 0.4 },
  { at: [190, 150], radius: 48, size: 0.9, gap: 1 },
  { at: [260, 44], radius: 50, size: 0.65, gap: 4 },
  { at: [226, -160], radius: 76, size: 0.9, gap: 2.5 },
  { at: [100, -204], radius: 44, size: 0.45, gap: 1 },
];
