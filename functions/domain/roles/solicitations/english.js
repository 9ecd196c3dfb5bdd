import { AMOUNT, CAPITALIZED_WORD, GAP, SENTENCE_END, SENTENCE_START } from './fragments.js';

const IMPERATIVE_START = String.raw`(?<=^|[.!?:;,—\n]\s{0,3}|(?:[Pp]lease|[Ll]et['’]s|out\sand|(?:[Rr]emember|forget|sure|friends|family|neighbou?rs|you|time)\sto)\s)`;
const TERM = '(?:another|a (?:second|third|fourth|full)|one more) term';
const MORE_YEARS = String.raw`(?:(?:two|three|four|five|six|\d) more|another (?:two|three|four|five|six|\d)) years`;
// "Our campaign to save the post office" is about a cause, not an election.
const CAUSE_SUFFIX = String.raw` (?:against|to (?!win|be\b|become)|for (?:an?|more|better|safer|cleaner|fairer) (?!(?:second|third|fourth) term|seat))`;
const OUR_CAMPAIGN = `(?:my|our) (?:grassroots |people-powered )?(?:re-?election(?: campaign| bid)?|campaign(?!${CAUSE_SUFFIX})|candidacy|(?:bid|run) for (?:${TERM}|re-?election|office))`;
const THE_CAMPAIGN = `(?:the|this) campaign(?!${CAUSE_SUFFIX})`;
const OFFICE =
  '(?:[Mm]ayor|[Cc]ouncil|[Bb]oard|[Ss]heriff|[Jj]udge|[Cc]lerk|[Tt]reasurer|[Cc]ommission(?:er)?|[Tt]rustee|Congress|Senate|Assembly|House|Parliament|City Hall|Washington|Westminster|[Ss]tatehouse|bench|office)';
const OFFICE_NAME = String.raw`(?:the )?(?:\w+ )?${OFFICE}`;
const HEADLINE_WORD = String.raw`(?:\w+day|Tomorrow|Tonight|Early|Absentee|By|On|In|At|To|For|The|Your|Yes|No|Now|Leave|Results?|Tally|Count|Set|Delayed|Postponed|Scheduled|Expected|Approved|Passes|Fails|Cent(?:er|re)s?|\w+\.?\s(?:Bill\s)?\d+\w*)\b`;
const NAME = `(?!${HEADLINE_WORD})${CAPITALIZED_WORD}`;
const FULL_NAME = `${NAME}(?: ${NAME}){0,2}`;
const MONTH =
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t?ember|ober)?';
const DATE = String.raw`(?:on|this|in|next) (?:(?:tues|thurs)day|${MONTH}|\d{1,2}\w{0,2} ${MONTH})`;
const ASKING = `(?:need|want|ask(?:ing)?(?: again| once more)? for|(?:be|am|['’]m) grateful for|hop(?:e|ing) for|earn(?:ed|ing)?|deserve|win|(?:count|rely)(?:ing)? on|(?:I|to) have|appreciate|value|love|welcome|(?:give|lend) (?:me|us)|trust me with)`;
// Thanks, negations and statements about voters repeat a request's words without making one.
const NOT_A_STATEMENT = String.raw`(?<!(?:thanks?(?:\syou)?\sfor|or\snot\syou|(?:did|do)(?:n['’]t|\snot)|residents|voters|people|who)\s)`;

export const ENGLISH = {
  voteRequests: [
    // The reader's vote.
    `${NOT_A_STATEMENT}(?:vot(?:e|ing) for me|(?:re-?)?elect (?:me|us))|vote to (?:re-?elect|keep me|send me)`,
    `${ASKING} your (?:support and (?:your )?)?(?:votes?(?! counted| to (?:be )?count)|first preference)`,
    `with your vote,? (?:I|we)|your vote${GAP} (?:would mean|to me|(?:keep|send|put|let|help)s? me)`,
    // Marking the ballot.
    'ballot for (?:me|us)|(?:rank|mark|make) me (?:your )?(?:first|number one|#?1)|(?:of|both) your votes for',
    `(?:cross|X|oval|box|bubble|circle) (?:next to|beside|by|for) my name|(?:look for|find|remember) (?:my name|me)${GAP} (?:ballot|you vote|polls|booth)`,
    // Keeping or winning the office.
    `help (?:me|us) (?:to )?(?:get (?:re-?)?elected|(?:win|keep|hold|flip|defend) (?:re-?election|(?:this|the|my|our) (?:election|race|seat|primary|ward|district|majority)|${TERM}))`,
    `(?:keep|put) me (?:back )?(?:in|on) ${OFFICE_NAME}|keep me as your|(?:send|return) me (?:back to|to ${OFFICE_NAME})`,
    `(?:give me|trust me with|(?:I['’]m|I am) asking (?:you )?for) (?:${TERM}|${MORE_YEARS})`,
    // Working for the campaign.
    `(?:support|join|back|endorse|(?:volunteer|knock (?:on )?doors|canvass) (?:for|with|on)) ${OUR_CAMPAIGN}`,
    '(?:request|order|get|grab|want|host|put up|pick up) (?:a|your|one of (?:my|our)) (?:yard|lawn) signs?',
    'help (?:me|us) (?:get|turn) out the vote|(?:canvass(?:ing)?|phone bank|knock (?:on )?doors) (?:for|with) (?:me|us)',
  ],

  // Only letter case tells "Vote for Reyes" from "Vote for a design", and "us" from "US".
  namedVoteRequests: [
    '[Vv]ot(?:e|ing) for us',
    `${IMPERATIVE_START}(?:[Rr]e-?[Ee]lect|[Ee]lect|[Vv]ote(?: [Ff]or)?) ${NAME}`,
    `(?:[Aa]|[Yy]our|[Ee]very) (?:vote|ballot) for ${FULL_NAME} (?:is a vote|means|will|helps|keeps)`,
    `${IMPERATIVE_START}(?:[Kk]eep|[Pp]ut|[Ss]end|[Rr]eturn) ${FULL_NAME} (?:back )?(?:in|on|to|as(?: your| our)?) ${OFFICE_NAME}`,
    `${SENTENCE_START}(?:Choose|Pick|Back|Support) ${FULL_NAME} for ${OFFICE_NAME}`,
    `[Hh]elp (?:(?:re-?)?elect ${NAME}|${FULL_NAME} (?:get (?:re-?)?elected|win (?:re-?election|${TERM})))`,
    `${IMPERATIVE_START}(?:[Ww]rite in ${NAME} ${NAME}|[Jj]oin Team ${NAME})`,
    `(?:(?:[Cc]ast|[Mm]ark) your (?:vote|ballot)|the (?:oval|bubble)) (?:for|next to) ${NAME}`,
    `${SENTENCE_START}RE-?ELECT [A-ZÀ-Þ]+`,
    `#(?:Vote|Elect|Re[Ee]lect)(?!By|Early|Ready)${NAME}`,
  ],

  supportRequests: [
    `${ASKING} your (?:continued )?(?:support|help|backing|trust|confidence)`,
    `(?:I|we) need you|count(?:ing)? on you|are you with (?:me|us)|without you${SENTENCE_END}`,
    `${NOT_A_STATEMENT}(?:support|back|choose|help|(?:stand|stick) with|(?:trust|faith) in) (?:me|us)`,
    'with your (?:support|help)|have my back',
  ],

  // A date stands for the election only after a personal request.
  datedSupportRequests: [
    `(?:${ASKING} your (?:support|backing)|(?:support|back|choose|you with|(?:stand|stick) with) me|let['’]s win(?: this)?)(?: again| together)? ${DATE}`,
  ],

  campaignMoneyRequests: [
    `(?:donat(?:e|ions?|ing)|donor|contribut(?:e|ions?|ing)|give|gift)(?: ${AMOUNT})? to (?:${OUR_CAMPAIGN}|(?:my|our) campaign|${THE_CAMPAIGN})`,
    `(?:donat(?:e|ions?)|contributions?|give|gift) ${GAP}(?:help|keep|power|fuel|support)s? (?:${OUR_CAMPAIGN}|${THE_CAMPAIGN})`,
    '(?:make|making|consider) a campaign contribution',
    `(?:(?:my|our) campaign(?: kickoff)?|re-?election) fundraiser|(?:fund|invest in|fundraiser for) ${OUR_CAMPAIGN}`,
    `(?:${OUR_CAMPAIGN}|this campaign) (?:(?:runs|relies|depends) on|needs|is (?:funded|powered) by) ${GAP}(?:donations?|donors|contributions?)`,
    'helps? (?:me|us) reach (?:more )?voters',
    `rush ${AMOUNT}|end-of-quarter (?:fundraising )?(?:goal|deadline)`,
    '(?:payable|checks?|cheques?) (?:out )?to (?:friends of(?! the)|(?:the )?committee to (?:re-?)?elect)',
    String.raw`(?:actblue|winred)\.com`,
  ],

  donationRequests: [
    String.raw`(?<!(?:will|would|agreed\sto)\s)(?:donate|chip in|pitch in) (?:just |even )?(?:${AMOUNT}|a few (?:bucks|dollars|pounds|quid))`,
    `(?:can|could|will|would) you (?:give|contribute|spare) (?:just |even )?(?:${AMOUNT}|a fiver|a tenner)`,
    '(?:donate|contribute) (?:now|today)|donate (?:here|online|at|before)',
    `(?:please|you) (?:donate${SENTENCE_END}|chip in)|consider (?:donating${SENTENCE_END}|chipping in)`,
    `${SENTENCE_START}(?:chip in|pitch in whatever|donate(?=:))`,
    '(?:make|making|consider) a (?:small )?donation|(?:(?:can|will) you|please) make a contribution',
    `(?:click|tap) (?:here|below) to (?:donate|contribute${SENTENCE_END})`,
    'my fundraiser',
  ],

  moneyHints: [
    `(?:even|just|your|(?:gift|donation|contribution) of) ${AMOUNT}|${AMOUNT} (?:buys|pays|covers|prints|puts|helps|short|away from|to go)`,
    'every (?:dollar|pound|penny|donation|gift)|any amount|(?:give|spare) what(?:ever)? you can|you can (?:give|spare|afford)',
    'your (?:gift|donation|contribution|financial support)|(?:grassroots|small-dollar|more) donors',
    `(?:I|we) (?:still )?(?:need|have|must)(?: to)? raise|(?:I|we) (?:still )?need ${AMOUNT}|help (?:me|us) (?:raise|pay|cover|print|buy)|fundraising (?:goal|deadline)`,
  ],

  charityTerms: [
    'charit(?:y|ies|able)|non-?profit|foundation|red cross|united way|salvation army',
    'food (?:bank|pantry)|(?:food|toy|coat|book|clothing) drive|blood|shelter|hospice|hospital',
    'relief|appeal|victims|lost their homes?|scholarships?|memorial|friends of the',
    '(?:senior|community|youth) (?:cent(?:er|re)|club)|PTA|scouts|museum|funeral|in need|gofundme|justgiving',
  ],

  campaignTerms: [
    `${OUR_CAMPAIGN}|re-?election|${TERM}|(?:my|our) opponent|(?:this|close|tight) race|race this close`,
    `(?:I['’]m|I am|my name is|I['’]ll be|I will be) (?:on the ballot|(?:running|standing) (?:for|again|to be))`,
    `help (?:me|us) (?:win|fight)|(?:I|we) can(?:['’]t|not)? win|win ${DATE}`,
  ],

  electionTerms: [
    'at the (?:polls|ballot box)|(?:election|polling) day|(?:the|this) (?:election|primary(?! (?:school|care))|runoff)',
    'your ballot|you (?:go to )?vote|early voting|polls (?:open|close)',
  ],

  campaignExpenseTerms: [
    'voters|(?:yard|lawn) signs|door hangers|mailers?|leaflets|(?:our|tv|radio|digital|attack) ads?|on the air',
  ],

  civicTerms: [
    'poll ?workers?|election (?:officials?|judges?|office|staff|security)|regist(?:er|ered|ration)|hotline',
    'hearing|meeting|consultation|petition|bill|ordinance|motion|amendment|clean-?up|census|vigil|marathon',
  ],
};
