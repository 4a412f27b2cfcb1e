// What sample cards say. Alternatives are separated by |. The retailers are invented.

export type Wording = {
  locale: string;
  currency: string;
  retailer: string;
  title: string;
  number: string;
  pin: string;
  expiry: string;
  amount: string;
  greeting: string;
  /** These hold the decoys. {retailer}, {site}, {fee} and {bought} are filled in, and # becomes a digit. */
  reference: string;
  terms: string;
  /** Fields inside a sentence: {retailer}, {amount} and {expiry}. */
  gift: string;
  deadline: string;
};

const ENGLISH = {
  retailer:
    "Harbin & Crowe|Oakhollow|Bright Kettle Tea|Marlo's Diner|Northgale Sports|The Velvet Fig|Juniper Lane Spa|Kestrel Games|Dunmore Hardware|Zuvio|Studio 54 Cycles|Paper Heron",
  title: 'Gift Card|GIFT CARD|eGift Card|Gift Certificate|Gift Voucher|A gift for you|Store Credit',
  number:
    'Card number|CARD NO.|Card #|Gift card number|Voucher code|Redemption code|Account number|Certificate no.|Code',
  pin: 'PIN|PIN code|Access code|Security code|Pin number|CVV|Scratch off for PIN',
  expiry: 'Expires|EXP|Valid thru|Valid until|Expiry date|Use by|Redeem by|Good through|Expires on|Valid to',
  amount: 'Value|Balance|Amount|Card value|Gift amount|Current balance',
  greeting:
    'Happy Birthday!|To: Priya Raman|From Uncle Theo|Congratulations, Sam!|Hi Jordan,|Enjoy your treat',
  reference:
    'Order number: ############|Seq ###### Event ####|Issued {bought}|Purchase date: {bought}|Ref ####-######|Transaction ID ##############|Help: 1-800-555-01##',
  terms:
    'This card is issued by {retailer} and cannot be exchanged for cash. A {fee} replacement fee applies. For your balance call 1-888-555-01## or visit {site}.|Protect this card like cash. Never share your PIN. Inactivity fee of {fee} per month after 12 months. Terms at {site}.|Not for resale. Lost or stolen cards will not be replaced. Customer care 0808 157 0###.',
  gift: 'You have received a {amount} gift card to spend at {retailer}.|Here is {amount} to enjoy, with love.',
  deadline: 'Be sure to spend it before {expiry}.|This gift card expires on {expiry} and cannot be reloaded.',
};

export const WORDINGS: Wording[] = [
  { ...ENGLISH, locale: 'en-US', currency: 'USD' },
  { ...ENGLISH, locale: 'en-GB', currency: 'GBP' },
  { ...ENGLISH, locale: 'en-US', currency: 'USD' },
  { ...ENGLISH, locale: 'en-IE', currency: 'EUR' },
  {
    locale: 'de-DE',
    currency: 'EUR',
    retailer: 'Modehaus Falkner|Bäckerei Rößler|Kino Lichtburg|Gartenwelt Ahrens|Weinkontor Süd|Radhaus Timm',
    title: 'Gutschein|Geschenkkarte|GESCHENKGUTSCHEIN|Wertgutschein',
    number: 'Kartennummer|Gutscheinnummer|Gutscheincode|Karten-Nr.|Gutschein-Nr.',
    pin: 'PIN|Sicherheitscode|PIN-Code',
    expiry: 'Gültig bis|Einzulösen bis|Einlösbar bis|Ablaufdatum',
    amount: 'Wert|Guthaben|Betrag|Gutscheinwert',
    greeting: 'Alles Gute zum Geburtstag!|Für Annika|Viel Freude damit',
    reference: 'Bestellnummer: ############|Ausgestellt am {bought}|Beleg-Nr. ######|Kaufdatum: {bought}',
    terms:
      'Einlösbar in allen Filialen von {retailer}. Keine Barauszahlung. Ersatzkarte gegen {fee} Gebühr. Infos unter {site}.|Bei Verlust kein Ersatz. Guthaben abfragen: Tel. 030 23125 ###.',
    gift: 'Du hast einen Gutschein über {amount} erhalten.',
    deadline: 'Der Gutschein ist bis zum {expiry} gültig.',
  },
  {
    locale: 'fr-FR',
    currency: 'EUR',
    retailer:
      "Atelier Brunel|Épicerie Valmont|Le Comptoir Doré|Cinéma Lumeval|Jardins d'Orsène|Maison Tessier",
    title: "Carte cadeau|CHÈQUE CADEAU|Bon d'achat|E-carte cadeau",
    number: 'Numéro de carte|N° de carte|Code cadeau|Numéro du bon',
    pin: 'Code PIN|Code confidentiel|Cryptogramme|Code secret',
    expiry: "Valable jusqu'au|Date limite|Expire le|Date d'expiration|Fin de validité",
    amount: 'Montant|Solde|Valeur',
    greeting: 'Joyeux anniversaire !|Pour Camille|De la part de Luc',
    reference: "Commande n° ############|Émis le {bought}|Date d'achat : {bought}|Lot ######",
    terms:
      'Utilisable dans tous les magasins {retailer}. Ni reprise ni remboursée. Frais de remplacement : {fee}. Voir {site}.|Ne peut être échangée contre des espèces. Service client : 01 99 00 ## ##.',
    gift: 'Vous avez reçu une carte cadeau de {amount}.',
    deadline: 'Pensez à en profiter avant le {expiry}.',
  },
  {
    locale: 'es-ES',
    currency: 'EUR',
    retailer: 'Librería Montalvo|Casa Peñalba|Deportes Arribas|El Rincón Verde|Cines Alborada|Moda Ibarra',
    title: 'Tarjeta regalo|VALE REGALO|Cheque regalo|Tarjeta de regalo',
    number: 'Número de tarjeta|N.º de tarjeta|Código de canje|Código',
    pin: 'PIN|Código de seguridad|Clave',
    expiry: 'Válida hasta|Caducidad|Fecha de caducidad|Caduca el|Vence',
    amount: 'Saldo|Importe|Valor',
    greeting: '¡Feliz cumpleaños!|Para Lucía|Que lo disfrutes',
    reference:
      'Número de pedido: ############|Fecha de compra: {bought}|Ticket ####-######|Emitida el {bought}',
    terms:
      'Canjeable en tiendas {retailer}. No reembolsable. Coste del duplicado: {fee}. Condiciones en {site}.|No se cambia por dinero. Atención al cliente: 900 000 ###.',
    gift: 'Has recibido una tarjeta regalo de {amount}.',
    deadline: 'Puedes usarla hasta el {expiry}.',
  },
];
