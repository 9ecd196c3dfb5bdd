// Without accents. Words that mean something in English, such as "die" and "war", are left out.
const WORDS_BY_LANGUAGE = {
  en: `about after again against all and any are back been before being but can could did does each
    every for from get gets had has have her here him his how into its just make may more most new
    not now off one only our out over said says she should some than that the their them then there
    these they this those too two under was were what when where which while who why will with
    would year years you your`,
  es: `ante ano anos como con contra cuando del desde dice donde entre esta estas este estos fue han
    hasta las los mas muy nuestra nuestro nueva nuevo para pero por que ser sin sobre sus todas todo
    todos tras una uno`,
  fr: `apres aux avec ces cette dans des elle est les leur mais notre nous ont pas pour qui ses sont
    sur tous tout une`,
  de: `auch auf aus bei das dem der ein eine einen einer fur ist mehr mit nach nicht sich sind uber
    und von vor wird zum zur`,
};

export const STOP_WORDS = new Set(
  Object.values(WORDS_BY_LANGUAGE).flatMap((words) => words.split(/\s+/)),
);
