// Invented people: name, country, zone, languages, offers, wants, portrait, and then a bio.
// The first offered skill is at expert level, the others intermediate.
const ROWS = `
Mia | DE | Europe/Berlin | de en | Guitar, German | Spanish, Cooking | mediumBangs 0
I play in a small folk band in Leipzig and can get you through your first five songs. Mexico next spring, so I need to stop pointing at menus.

Lucía | MX | America/Mexico_City | es en | Spanish, Cooking | Guitar, Yoga | longCurly 2
Teacher by day, my grandmother's kitchen helper at weekends. We will speak from the first minute, and I promise not to interrupt.

Kenji | JP | Asia/Tokyo | ja en | Japanese, Calligraphy | Guitar, English | short4 0 glasses
Train engineer in Osaka. I explain particles with timetables, and it works better than you would think.

Amina | MA | Africa/Casablanca | ar fr en | Marketing, Arabic, French | German, Photography | hijab 2
Ten years of launching small brands on smaller budgets. Bring your product page and we will fix it together.

Mateo | AR | America/Argentina/Buenos_Aires | es it | Spanish, Tango | German, Python | short2 1 full
I teach tango in San Telmo and Spanish wherever there is mate. Warning: you will pick up my accent.

Priya | IN | Asia/Kolkata | hi en ta | Yoga, Curries, Hindi | Spanish, Watercolour | long 2
Morning yoga for people who sit all day. No headstands, only a back that feels better by Friday.

Tunde | NG | Africa/Lagos | en yo | Python, Data analysis | French, Chess | flatTop 4
I turn messy spreadsheets into answers. Absolute beginners are my favourite students.

Sofia | BR | America/Sao_Paulo | pt es | Portuguese, Singing | English, Piano | longAfro 3
Bossa nova singer. We learn Portuguese one song at a time.

Lars | SE | Europe/Stockholm | sv en | Bread making, Swedish | Japanese, Guitar | short1 0 full3
My sourdough starter is older than my children. I can tell what went wrong from a photo of the crumb.

Min-jun | KR | Asia/Seoul | ko en | Korean, Video editing | Spanish, Running | short5 0
Editor for a cooking channel. Ask me why the subtitles never say what the actors say.

Giulia | IT | Europe/Rome | it en | Cooking, Pasta making, Italian | Guitar, Marketing | bun 1
From Bologna, so yes, I have opinions about ragù. Flour, two eggs and a clear table are all you need.

Omar | EG | Africa/Cairo | ar en | Medicine, Anatomy, Arabic | German, Drawing | shaved2 2 glasses3
Junior surgeon who remembers how hard first-year anatomy was. Moving to Hamburg next year.

Chloé | FR | Europe/Paris | fr en | French, Photography | Japanese, Yoga | bangs 0
Street photographer in Lyon. Send me three of your pictures and we will talk about them in French.

Wanjiru | KE | Africa/Nairobi | sw en | Running, Swahili | Accounting, Spanish | bantuKnots 4
I have coached sixty people to their first 10k. Slow is fine. Stopping is also fine.

Diego | CO | America/Bogota | es en | Spanish, Coffee brewing, Salsa | Guitar, SEO | pomp 2 moustache3
Third-generation coffee grower. My Spanish is slow and clear, my salsa is neither.

Anya | UA | Europe/Kyiv | uk en pl | Piano, Music theory | Italian, UX design | mediumStraight 0
Conservatory pianist. Adults learn faster than they believe, once somebody explains why the notes fit.

Noah | CA | America/Toronto | en fr | English, Public speaking | Korean, Baking | short3 1 glasses2
Former radio host. We will rehearse your talk until the nerves get bored and leave.

Linh | VN | Asia/Ho_Chi_Minh | vi en | Street food, Vietnamese | Graphic design, French | longBangs 1
I run food walks in Saigon and can find substitutes for every herb your supermarket lacks.

Emre | TR | Europe/Istanbul | tr en de | Chess, Turkish | Cooking, JavaScript | shaved1 1 goatee1
Club player, rated about 2100. We go through your own games, not somebody's opening book.

Isla | NZ | Pacific/Auckland | en mi | Mindfulness, Psychology | Spanish, Pottery | medium2 0
Psychology lecturer. I teach how attention works. It is a lesson, not therapy, and there is tea.

Rafael | ES | Europe/Madrid | es ca en | Spanish, History | English, Investing | grayShort 1 full2
Retired history teacher with time, patience and far too many stories about Valencia.

Mei | TW | Asia/Taipei | zh en | Chinese, Tea | German, Violin | buns 0
Tones are just melodies. If you can hum, you can learn Mandarin.

Kofi | GH | Africa/Accra | en | Drums, Entrepreneurship | Portuguese, SQL | twists 4
Built two companies and sold one. Drumming taught me more about teams than either did.

Hannah | US | America/Los_Angeles | en | UX design, Job interviews | Spanish, Ukulele | medium1 1 glasses4
I have sat through four hundred portfolio reviews. Let me show you what we really look at.

Arjun | IN | Asia/Kolkata | en hi mr | Mathematics, Machine learning | Guitar, German | turban 2 full
Linear algebra with pictures first and symbols later.

Zofia | PL | Europe/Warsaw | pl en | Watercolour, Drawing | Yoga, Spanish | bun2 0
I illustrate children's books. Three colours and one brush will keep us busy for weeks.

Tomás | CL | America/Santiago | es en | Astronomy, Spanish | French, Bread making | hatBeanie 1
Night operator at an observatory, so I am free at odd hours. I will show you what is above your house tonight.

Leila | LB | Asia/Beirut | ar fr en | Nutrition, Vegan cooking | Pilates, Copywriting | medium3 1
Dietitian who does not believe in forbidden food. Lentils will be mentioned.

Sipho | ZA | Africa/Johannesburg | zu en | Choir singing, Zulu | Music production, Spanish | noHair1 4 chin
I lead a choir of forty in Durban. Nobody is tone deaf, some people were only told so.

Freya | GB | Europe/London | en | Creative writing, English | German, Gardening | bangs2 0
Novelist and gentle editor. Bring one page, leave with a better one.

Budi | ID | Asia/Jakarta | id en | JavaScript, Web development | Japanese, Singing | short1 2 glasses5
We build your first web page in the first half hour, then find out why it works.

Elena | GR | Europe/Athens | el en | Philosophy, Greek | Knitting, Spanish | grayMedium 1
Forty years of arguing with Plato. He has not won yet.

Camila | PE | America/Lima | es qu | Cooking, Spanish, Quechua | English, Social media | long 3
Ceviche, causa and the stories behind them, from my family's restaurant in Lima.

Jonas | AT | Europe/Vienna | de en | Violin, German | Portuguese, Boxing | mohawk2 0
Orchestra violinist with a punk past. Good posture first, then whatever you want to play.

Nour | JO | Asia/Amman | ar en | Accounting, Personal finance | Turkish, Baking | hijab 1 glasses
Budgets without guilt. Freelancers, bring your shoebox of receipts.

Jack | AU | Australia/Sydney | en | Strength training, Barbecue | Indonesian, Guitar | hatHip 0 full4
Two dumbbells and twenty minutes. I check your form through the camera.

Pema | NP | Asia/Kathmandu | ne bo en | Meditation, Nepali | Photography, English | noHair2 2
Mountain guide in season, meditation teacher out of it.

Inês | PT | Europe/Lisbon | pt en es | Negotiation, Career coaching | Salsa, Chinese | mediumBangs2 1
Ask for the raise. We will practise until you can say the number without laughing.

Malik | SN | Africa/Dakar | fr wo | French, Sewing | English, Branding | dreads1 4
Tailor in Dakar. I can teach you to mend it, fit it or make it from nothing.

Astrid | NO | Europe/Oslo | no en | Knitting, Norwegian | Italian, Chess | grayBun 0 glasses2
Seventy-one, and I have knitted a sweater for every winter of it.
`;

export const PEOPLE = ROWS.trim()
  .split("\n\n")
  .map((entry) => {
    const [facts, bio] = entry.split("\n");
    const [display_name, country, time_zone, languages, offers, wants, look] = facts.split(" | ");
    const login = display_name.normalize("NFD").replace(/[^a-z]/gi, "");
    return {
      email: `${login.toLowerCase()}@example.com`,
      profile: { display_name, country, time_zone, bio, languages: languages.split(" ") },
      offers: offers.split(", "),
      wants: wants.split(", "),
      look,
    };
  });
