export const FIRST_NAMES = `
  abel adalberto adão adelaide adelino ademar ademir adilson adriana adriano afonso agnaldo ailton
  airton alan alberto alceu alcides aldo alessandra alessandro alex alexandre alfredo alice aline
  almir altair álvaro alzira amadeu amanda amauri amélia ana anderson andré andréa andreia andressa
  ângela angélica ângelo anselmo antônia antônio aparecida aparecido ari ariane aristides arlete
  arlindo armando arnaldo arthur artur augusto aurélio aurora bárbara beatriz benedita benedito
  bento berenice bernadete bernardo beta bete beth beto bia bianca breno bruna bruno cacilda caetano
  caio camila carina carla carlão carlinhos carlos carmem carmen carol carolina caroline cássia
  cássio catarina cátia cecília célia celina célio celso césar cibele cícera cícero cida cíntia
  clara clarice cláudia claudete claudinei cláudio cléber cleide cleiton cleonice cleusa clóvis
  conceição creuza cris cristiane cristiano cristina daiane dalva damião dani daniel daniela daniele
  danilo darci davi david débora denílson denise diana diego dilma diogo dirce dirceu djalma dolores
  domingos dora doralice dorival douglas dudu dulce éder edgar edilson edinaldo edite edmilson edna
  edson edu eduarda eduardo edvaldo elaine elenice eliana eliane elias elisa elisabete elisângela
  eliseu eloá elza emanuel emerson emília enzo érica erick érico ernesto estela ester eugênio eunice
  eva evaldo evandro evelyn everaldo everton expedito ezequiel fabiana fabiano fábio fabíola
  fabrício fátima felipe fernanda fernando filipe flávia flávio francine francisca francisco chico
  chica fred gabi gabriel gabriela geni genivaldo george geraldo gerson getúlio gil gilberto gilda
  gilmar gilson giovana giovani gisele gislaine glauber gláucia glória graça graziela guilherme
  gustavo hamilton heitor helen helena hélio heloísa henrique hermes hilda horácio hugo humberto
  iara ícaro igor inácio inês ingrid iolanda iracema iraci irene irineu íris isaac isabel isabela
  isadora isaías ismael israel ítalo ivan ivana ivete ivo ivone ivonete jaci jacira jackson jaime
  jair jairo janaína jandira jane janete jaqueline jean jefferson jeferson jennifer jéssica joana
  joão joaquim joel joelma jonas jonathan jorge josé josefa josiane josias josué joyce juarez juca
  judite júlia juliana juliano júlio júnior juraci jurandir jurema jussara karen karina kátia kauã
  keila kelly kevin kléber laércio laís lara larissa laura lauro lázaro leandro leda leila lena léo
  leonardo leonel leonor letícia lia lídia lígia lília lilian lindalva lívia lorena lourdes lourival
  luan luana lucas lúcia luciana luciano luciene lucilene lucimara lúcio lurdes luís luísa luiz
  luiza luzia madalena magali magda maicon maíra manoel manuel manuela mara marcela marcelo márcia
  márcio marco marcos margarete margarida maria mariana marilda marilene marília marina marinalva
  marinês mário marisa maristela marlene marli marlon marta mateus matheus matilde maura maurício
  mauro mayara meire melissa michel michele michelle miguel milena milton miriam mirela moacir
  moisés mônica murilo nádia nair nanci natália natanael nazaré neide nelson nestor neusa neuza
  nicolas nicole nilda nilo nilson nilton nilza nivaldo noêmia norberto norma odair odete olavo olga
  olívia orlando oscar osmar osvaldo otávio pablo paloma pâmela patrícia patrick paula paulinho
  paulo pedro pietro plínio poliana priscila rafa rafael rafaela raimunda raimundo ramon raquel raul
  rebeca regiane regina reginaldo reinaldo renan renata renato ricardo rita roberta roberto robson
  rodolfo rodrigo roger rogério romeu rômulo ronaldo roque rosa rosana rosane rosângela rose roseli
  rosemary rosilene rubens rui rute ruth sabrina samanta samara samuel sandra sandro sara sarah
  saulo sebastiana sebastião selma sérgio severina severino sheila shirley sidney silas silvana
  sílvia sílvio simone sofia solange sônia soraia sueli suellen susana suzana tadeu tainá taís
  talita tamires tânia tarcísio tatiana tatiane telma teresa teresinha tereza terezinha thaís thiago
  tiago tião tomás toninho tonho túlio ubiratan ulisses vagner valdeci valdemar valdir valdirene
  valentina valéria valmir valter vanda vanderlei vanessa vânia vera verônica vicente victor vilma
  vinícius virgínia vítor vitória vivian viviane wagner waldir wallace walter wanda wanderley
  washington wellington wesley william willian wilma wilson yara yasmin yuri zé zeca zefa zélia zezé
  zilda zuleide zulmira socorro nena nina dete cotinha filó zica neném lurdinha nega mocinha dores
  penha piedade consolação adelar ademilson adenilson agenor alana alexsandro altamir alvaro
  amarildo anísio antenor aparício ariel armindo arno aroldo belarmino benício bráulio celeste ciro
  claudemir cleber clayton cleuza cristóvão dagoberto danielle dário davidson dayane deise denis
  deusdete dinalva divino divina edinalva edir edivaldo edivânia edmar elton eliete elizabete
  elizabeth elói ernani eurico eurípedes evanildo ezequias fabiane fausto florisvaldo franciele
  gabrielle genival geralda geovane gildo gilvan givaldo gleice gumercindo heraldo hermínio iago
  idalina ilda irani itamar ivanete ivanildo jacinto jadir jailson jardel jeová jerônimo joab
  joelson josimar josivaldo jucélia juvenal kaique kauê laudelino leomar leônidas lindomar lorraine
  lucimar ludmila marcílio marciano marivaldo messias micheli nathália nei nilma nonato norival
  odilon olegário osni osório otacílio pierre ribamar rivaldo roberval romário ronan rosimeire rubem
  salete sidnei silvio sinval solon suelen taísa thales valdecir valdemir valdivino valmor vanderlan
  vanderson vilson volnei waldemar wanderson welington weslei yago zenaide zuleica`;

export const SURNAMES = `
  abreu aguiar albuquerque alencar almeida alves amaral amorim andrade antunes aragão araújo arruda
  assis assunção azevedo barbosa barreto barros bastos batista bezerra bittencourt borges braga
  brandão brito bueno cabral camargo campos cardoso carneiro carvalho castro cavalcante cavalcanti
  coelho cordeiro correia corrêa costa coutinho couto cruz cunha dantas dias diniz duarte dutra
  esteves falcão faria farias feitosa fernandes ferraz ferreira figueiredo filho fonseca fontes
  fraga frança franco freire freitas furtado galvão garcia gomes gonçalves gouveia guedes guerra
  guimarães jesus lacerda leal leão leite lemos lima lins lopes macedo machado maciel magalhães maia
  marinho marques martins matos medeiros meireles melo mello mendes mendonça menezes mesquita miranda
  monteiro moraes morais moreira mota moura muniz nascimento neto neves nóbrega nogueira novaes nunes
  oliveira pacheco paiva passos peixoto pereira pimenta pimentel pinheiro pinto pires pontes prado
  queiroz ramos rangel reis resende rezende ribeiro rocha rodrigues sales sampaio santana santos
  saraiva seixas sena silva silveira simões siqueira soares sobrinho sousa souza tavares teixeira
  teles toledo torres vargas vasconcelos veloso viana vieira vilela xavier`;

/** Each short form, and the names that it may stand for. */
export const NICKNAMES: Record<string, string> = {
  zé: "josé",
  chico: "francisco",
  cida: "aparecida",
  beto: "roberto alberto",
  tião: "sebastião",
  "toninho tonho": "antônio",
  "edu dudu": "eduardo",
  cris: "cristina cristiane cristiano",
  dani: "daniel daniela daniele",
  rafa: "rafael rafaela",
  gabi: "gabriela",
  bia: "beatriz",
  carol: "carolina caroline",
  "nanda fê": "fernanda",
  léo: "leonardo",
  ju: "juliana júlia",
  "pati paty": "patrícia",
  "carlão carlinhos": "carlos",
  paulinho: "paulo",
  marcão: "marcos",
};

/** Each title, and how it is printed. */
export const TITLES: Record<string, string> = {
  seu: "Seu",
  "dona dna d": "Dona",
  "senhor sr": "Sr.",
  "senhora sra srta": "Sra.",
  "doutor dr": "Dr.",
  "doutora dra": "Dra.",
  "professor prof": "Professor",
  "professora profa": "Professora",
  "engenheiro eng": "Eng.",
  pastor: "Pastor",
  padre: "Padre",
};

/** Words that start the name of a business or an institution. */
export const BUSINESSES = `
  academia açougue adega agência associação ateliê atacadão auto autoescola bar barbearia
  borracharia boutique buffet café cafeteria cantina cartório centro chácara churrascaria clínica
  clube colégio comercial condomínio cond confeitaria construtora consultório cooperativa creche
  depósito distribuidora drogaria edifício ed empório empresa escola escritório espaço estúdio
  fábrica farmácia fazenda floricultura gráfica hamburgueria hortifruti hospital hostel hotel igreja
  imobiliária indústria instituto laboratório lanchonete lava-jato lavanderia loja lotérica
  madeireira marmoraria mercadinho mercado mercearia metalúrgica motel oficina ótica padaria
  panificadora papelaria paróquia pastelaria pet petshop pizzaria posto pousada prefeitura
  residencial restaurante salão sindicato sítio sorveteria studio supermercado transportadora
  transportes lavacar cemitério capela quiosque quitanda peixaria serralheria marcenaria vidraçaria
  tapeçaria granja haras shopping galeria grupo construções engenharia advocacia contabilidade
  casa-de-carnes empreiteira incorporadora locadora relojoaria joalheria doceria bistrô boteco
  mini-mercado minimercado armazém sacolão lar asilo faculdade universidade secretaria laticínio
  frigorífico malharia supermercados atacado autopeças despachante corretora seguradora funerária
  olaria usina açaí choperia pub boate camping resort flat`;

/** What brings a client's name in, by how surely a name follows. */
export const NAME_CUES = {
  sure: [
    "cliente novo|nova? é|chama? o|a?",
    "nome do|da? cliente|dele|dela? é? o|a?",
    "em|no nome de|do|da",
    "se? chama",
    "quem pediu foi o|a?",
  ],
  likely: [
    "orçamento|orçamentinho|proposta|serviço aí|aqui? é? pra|pro|para|do|da|de|ao o|a?",
    "manda|mandar|envia|enviar pra|pro|para o|a?",
    "na|no casa|apartamento|apto|loja|obra|sítio|chácara do|da|de",
    "é? lá? pra|pro|para o|a?",
    "oi|olá|eae|eai|fala|salve|opa|prezado|prezada|bom-dia|boa-tarde|boa-noite",
  ],
  possible: ["do|da|de|na|no|com o|a?", "o|a|é"],
};

/** The name after one of these is the speaker's own. */
export const SELF_CUES = ["aqui quem? fala? é o|a", "meu nome é", "eu? sou o|a"];

export const PHONE_CUES =
  "telefone fone celular zap zapzap whats whatsapp wpp contato número ddd ligou";

export const STREETS =
  "rua r avenida av alameda al travessa tv estrada rodovia rod praça largo viela beco servidão";

export const ADDRESS_CUES = ["endereço dele|dela|da? obra? é?", "mora|fica|local lá? na|no|em"];

/** What may follow the street and number. */
export const ADDRESS_PARTS = `
  número n nº n° apartamento apto ap apt bloco bl casa sala andar fundos lote quadra qd km torre
  conjunto bairro centro jardim jd vila parque setor cep condomínio residencial edifício`;
