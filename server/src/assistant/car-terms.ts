/** Common makes, models and body types. Models that are also ordinary words, such as Focus or Fit, are omitted. */
const CAR_TERMS = `
  acura alfa audi benz bentley bmw buick byd cadillac chevrolet chevy chrysler citroen dacia dodge ferrari fiat ford
  gmc honda hyundai infiniti jaguar jeep kia lamborghini lexus maserati mazda mclaren mercedes mitsubishi nissan opel
  peugeot polestar porsche renault rivian rover skoda subaru suzuki tesla toyota vauxhall volkswagen volvo vw
  4runner accord altima bronco camaro camry cherokee civic corolla corvette crv cybertruck elantra escalade forester
  highlander ioniq jetta miata mustang odyssey pacifica prius rav4 sentra sienna silverado sonata sorento wrangler
  atlas equinox malibu outback outlander sportage tahoe taos telluride tiguan tundra versa yaris
  camper convertible coupe hatchback minivan sedan suv truck van`
  .trim()
  .split(/\s+/);

const TERM = [...CAR_TERMS, 'model [3sxy]', 'f ?[123]50', 'cr v'].join('|');

/** The lookahead excludes phrases such as "red light" and "Black Friday". */
const COLOR = `(?:black|blue|gray|green|grey|red|silver|white|yellow)(?= (?:car|one|${TERM})s?\\b)`;

/** Matches consecutive terms, such as "blue honda civic". Group 1 excludes a plural "s". */
export const CAR_TERMS_PATTERN = new RegExp(`\\b((?:${COLOR}|${TERM})(?: (?:${TERM}))*)s?\\b`);
