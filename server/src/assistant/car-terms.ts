/** Common makes, models, body types and colours. Models that are also ordinary words, such as Focus or Fit, are omitted. */
const CAR_TERMS = `
  acura alfa audi benz bentley bmw buick byd cadillac chevrolet chevy chrysler citroen dacia dodge ferrari fiat ford
  gmc honda hyundai infiniti jaguar jeep kia lamborghini lexus maserati mazda mclaren mercedes mitsubishi nissan opel
  peugeot polestar porsche renault rivian rover skoda subaru suzuki tesla toyota vauxhall volkswagen volvo vw
  4runner accord altima bronco camaro camry cherokee civic corolla corvette crv cybertruck elantra escalade forester
  highlander ioniq jetta miata mustang odyssey pacifica prius rav4 sentra sienna silverado sonata sorento wrangler
  atlas equinox malibu outback outlander sportage tahoe taos telluride tiguan tundra versa yaris
  camper convertible coupe hatchback minivan sedan suv truck van
  black blue gray green grey red silver white yellow`
  .trim()
  .split(/\s+/);

const TERM = [...CAR_TERMS, 'model [3sxy]', 'f ?[123]50', 'cr v'].join('|');

/** Matches consecutive terms, such as "honda civic". Group 1 excludes a plural "s". "In the red" is no car. */
export const CAR_TERMS_PATTERN = new RegExp(`(?<!in the )\\b((?:${TERM})(?: (?:${TERM}))*)s?\\b`);
