// What tradespeople buy and work on. Plurals are derived, and a hyphen joins a name of several
// words, however the recogniser writes it.

/** Parts and materials: a line that names one alone is selling it. */
export const SUPPLIES = `
  material peça produto insumo acessório ferragem conexões cimento areia brita pedra pedrisco cal
  argamassa rejunte tijolo bloco lajota telha cumeeira ferro vergalhão arame prego treliça estribo
  concreto graute tábua caibro ripa viga sarrafo pontalete madeira madeirite porcelanato cerâmica
  azulejo pastilha espaçador nivelador cunha manta lona malha impermeabilizante vedacit bianco
  aditivo isopor saibro cascalho canaleta coluna mourão paver tinta massa selador verniz esmalte
  zarcão primer fundo lixa pincel trincha rolo broxa aguarrás thinner tiner solvente corante fita
  fixador stain resina seladora removedor estopa bandeja papelão fio cabo cabinho disjuntor tomada
  interruptor conduíte eletroduto conector lâmpada led spot plafon painel refletor reator soquete
  bocal haste dps dr idr barramento contator relé sensor fotocélula dimmer plugue plug terminal
  resistência driver fonte transformador quadro caixinha módulo placa cano tubo joelho cotovelo luva
  curva tê adaptador bucha niple união flange registro sifão engate flexível válvula boia vedante
  veda-rosca anel cola adesivo silicone ralo grelha mangueira rabicho abraçadeira braçadeira
  tubulação fiação caixa redução tampão cap carrapeta obturador espude mdf mdp compensado fórmica
  dobradiça corrediça puxador parafuso pistão rodízio trilho roldana guarnição alizar batente
  cavilha laminado gesso drywall perfil montante guia sisal tirante chapa metalon cantoneira barra
  eletrodo disco rebite porca arruela chumbador cremalheira gonzo fechadura cilindro miolo cadeado
  chave chaveiro maçaneta trinco tranca ferrolho mola controle óleo filtro vela correia tensor
  amortecedor pneu câmara bateria bobina bico bomba radiador fluido embreagem pivô bieleta coxim
  rolamento retentor junta homocinética coifa palheta farol lanterna sonda alternador escapamento
  silencioso catalisador tambor sapata cubo corrente coroa pinhão termostato termostática
  reservatório gasolina combustível graxa fusível buzina retrovisor calota para-choque para-brisa
  para-lama capacitor compressor gás suporte dreno isolamento esponjoso duto serpentina hélice
  turbina ventoinha motor borracha gaxeta eletroválvula pressostato atuador timer câmera dvr nvr hd
  ssd memória roteador switch rack antena sirene central balun cerca concertina isolador nobreak
  teclado carregador película display inversor vídeo-porteiro interfone muda grama terra adubo
  substrato esterco húmus calcário semente veneno herbicida inseticida estaca casca seixo argila
  limitador aspersor gotejador planta cloro algicida clarificante barrilha sulfato detergente
  desinfetante cera pano vidro tela tecido espuma courino couro zíper linha botão forração torneira
  misturador ducha assento cuba kit jogo refil cartucho toner lâmina selo tampa botoeira lã
  queimador granito mármore quartzo quartzito silestone ardósia travertino basalto miracema
  paralelepípedo bloquete cobogó manilha aduela pré-moldado escora desmoldante plastificante asfalto
  emulsão geotêxtil bidim policarbonato acrílico alumínio inox cobre latão zinco galvalume pvc ppr
  cpvc pex acm eva nylon poliuretano pu epóxi cumaru pinus eucalipto cedro angelim peroba lambri
  forrinho moldurinha vinílico rodateto cordão cavalete bujão regulador manômetro botijão pigtail
  acendedor termopar isca porta-isca raticida cupinicida formicida larvicida gel armadilha espícula
  repelente fungicida fertilizante npk ureia bromélia palmeirinha orquídea cachepô tutor fibra palha
  mc4 string-box microinversor controlador estabilizador eletrocalha perfilado leito patch keystone
  rj45 fibra-óptica onu modem repetidor receptor conversor amplificador divisor alto-falante
  microfone eletroímã tag leitor catraca transmissor engrenagem fim-de-curso processador placa-mãe
  pasta-térmica mouse monitor webcam flex carcaça touch capinha fone agitador mecanismo eixo polia
  magnetron prato bimetal defletor evaporador condensador cuíca mancal cruzeta cardã semieixo
  trizeta batedor feixe balancim virabrequim biela anéis bronzina tucho cárter vareta carburador
  injetor cebolinha cebolão platô arranque induzido manete manopla guidão pedal pedivela selim raio
  cassete macarrão chumbo contrapeso emblema friso shampoo desengraxante lubrificante courvin corino
  napa suede linho veludo chenille percinta tachinha grampo velcro elástico viés entretela sola
  solado salto palmilha cadarço fivela ilhós vinil banner letreiro cartão-de-visita panfleto
  etiqueta plástico plástico-bolha embalagem cobertor extintor mangote esguicho hidrante sprinkler
  detector bolo docinho salgado salgadinho brigadeiro torta redutor peneira aspirador skimmer
  dispositivo zeólita espuma-expansiva selante mastique escovinha olhal gancho esticador corda`;

/** Things that are worked on as often as they are sold. */
export const FIXTURES = `
  porta portão janela grade corrimão guarda-corpo escada basculante veneziana vitrô esquadria box
  espelho vitrine prateleira nicho armário guarda-roupa gabinete balcão bancada mesa cadeira cama
  cômoda escrivaninha estante sofá poltrona colchão tapete carpete cortina persiana varal cabeceira
  gaveta criado-mudo closet sapateira banco banqueta berço beliche móvel móveis estofado puff tampo
  chuveiro pia vaso tanque lavatório banheira hidrômetro aquecedor boiler pressurizador purificador
  caixa-d'água fossa esgoto calha rufo telhado laje muro parede teto piso forro sanca moldura tabica
  cortineiro divisória rodapé soleira peitoril revestimento pilar sapata degrau rampa luminária
  lustre pendente arandela ventilador exaustor campainha poste padrão medidor alarme split ar
  ar-condicionado condensadora evaporadora geladeira freezer fogão forno cooktop coifa micro-ondas
  microondas máquina lavadora secadora lava-louça lava-louças tv televisão bebedouro notebook
  computador celular impressora aparelho equipamento churrasqueira lareira piscina deck pergolado
  toldo alambrado mezanino estrutura lixeira cofre caçamba andaime betoneira entulho árvore palmeira
  coqueiro arbusto canteiro gramado mato galho toco horta cerca-viva meio-fio freio suspensão câmbio
  cabeçote roda capô roupa calça vestido camisa rede ponto vazamento buraco trinca infiltração
  papel-de-parede mão-francesa olho-mágico porta-malas meia-cana passa-fio pufe almofada travesseiro
  rack aparador cristaleira buffet treliche bicama fachada poço cisterna sumidouro bueiro calçadão
  tanquinho adega cervejeira câmara-fria expositor climatizador depurador fritadeira liquidificador
  esteira bicicleta bike patinete tablet videogame console drone servidor totem luminoso cancela
  elevador gradil mureta guarita sauna ofurô spa hidromassagem frontão ilha túmulo aéreo paneleiro
  torre home bau baú lateral capota carroceria jaqueta saia blusa terno sapato bota tênis bolsa mala
  edredom lençol toalha uniforme caixa-dágua caixa-de-água`;

/** Each row means the same on a price list. */
export const SAME_THINGS = [
  "split ar ar-condicionado",
  "caixa-d'água caixa-dágua caixa-de-água",
  "tv televisão",
  "guarda-roupa roupeiro",
  "vaso privada",
  "ajudante servente",
  "cano tubo",
  "lavadora máquina",
  "geladeira refrigerador",
  "grama gramado",
];

export const PLACES = `
  casa apartamento apto ap sala quarto cozinha banheiro lavabo suíte área lavanderia varanda sacada
  garagem quintal jardim corredor fachada frente fundos escritório loja salão galpão obra terreno
  sítio chácara fazenda edícula prédio sobrado kitnet recepção portaria vestiário estacionamento
  hall terraço despensa copa cômodo lote imóvel quadra pátio`;

export const VEHICLES = `
  carro moto caminhão caminhonete van kombi gol palio uno celta corsa fox onix prisma hb20 ka fiesta
  sandero logan kwid duster corolla civic fit city etios yaris hilux s10 ranger saveiro strada toro
  siena voyage polo golf jetta virtus up argo mobi cronos renegade compass ecosport focus cruze spin
  cobalt tracker montana classic astra vectra meriva agile clio march versa kicks sentra creta tucson
  hrv amarok frontier l200 pajero fiorino doblo idea punto parati santana fusca chevette monza
  sprinter ducato titan fan biz cg bros pop xre cb twister factor ybr pcx nmax peugeot
  fiat ford chevrolet honda toyota renault hyundai volkswagen yamaha jeep nissan citroen`;

/** Several words that are one adjective, so that none of them is read as a number or a marker. */
export const SET_PHRASES = `
  sem-fio por-fora por-dentro a-gás a-seco a-óleo a-vapor sob-medida pós-obra bem-estar meia-parede
  meia-altura meia-esquadria quente-e-frio lava-e-seca dupla-face passa-cabo pé-direito tira-de-led
  vão-de-porta vão-da-porta vão-de-janela vão-livre alta-pressão a-lenha a-diesel a-frio a-quente
  a-pistola a-laser a-rolo a-álcool a-ar a-jato a-pilha a-combustão meia-vida meia-lua meia-água
  meia-volta meio-banho meio-corpo dois-tempos quatro-tempos sem-fim sem-câmara sem-costura
  sem-emenda`;
