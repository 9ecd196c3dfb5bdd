export const SPANISH_POSTS = [
  'Vecinos, estamos con la biblioteca. Es nuestra casa. Vamos a cuidarla.',
  'Vecinos, tenemos un plan para el autobús. Es nuestro turno. Vamos a lograrlo.',
  'Vecinos, somos muchos en la plaza. Es nuestra calle. Vamos a arreglarla.',
  'Vecinos, estamos en el parque. Es nuestro barrio. Vamos a limpiarlo.',
];

export const CHINESE_POSTS = [
  '各位邻居，图书馆今晚开放。欢迎大家来看书。',
  '各位邻居，夜班公交需要保留。请来参加听证会。',
  '各位邻居，路灯已经修好了。感谢你们的耐心。',
];

export function buildSamples(texts, kind = 'post') {
  return texts.map((text) => ({ text, kind }));
}
